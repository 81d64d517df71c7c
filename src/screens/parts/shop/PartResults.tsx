import {getBikeName} from '@roostline/core/garage/bikeName';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {CardGrid} from '../../../components/layout/CardGrid';
import {Text} from '../../../components/Text';
import {type PartFilter, usePartSearch} from '../../../parts/usePartSearch';
import {useRecord} from '../../../store/hooks';
import {ConnectionProblem} from './ConnectionProblem';
import {PartCard} from './PartCard';

interface PartResultsProps extends PartFilter {
  onClearBike: () => void;
}

export function PartResults({onClearBike, ...filter}: PartResultsProps): ReactElement {
  const bike = useRecord('bikes', filter.bikeId);
  const search = usePartSearch({...filter, bikeId: bike?.id});

  function renderEmptyState(): ReactElement {
    if (search.error) {
      return <ConnectionProblem error={search.error} onRetry={search.reload} />;
    }
    if (!search.parts) {
      return <LoadingState message="Looking for parts" />;
    }
    return (
      <EmptyState
        icon={SearchX}
        title="No parts found"
        message="Try other words, a brand or a part number.">
        {bike && <Button variant="outline" label="Search all bikes" onPress={onClearBike} />}
      </EmptyState>
    );
  }

  return (
    <CardGrid
      data={search.parts ?? []}
      keyExtractor={part => part.sku}
      renderCard={part => <PartCard part={part} bikeId={bike?.id} />}
      onEndReached={search.loadNextPage}
      ListHeaderComponent={
        <Text color="muted">
          {bike ? `For ${getBikeName(bike)} · ${bike.year}` : 'For all bikes'}
        </Text>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        search.isLoadingNextPage ? <LoadingState message="Loading more" /> : null
      }
    />
  );
}
