import {useNavigation} from '@react-navigation/native';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SearchField} from '../../../components/forms/SearchField';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {ServiceBookButton} from '../services/ServiceBookButton';
import {ServiceTotalsCard} from '../services/ServiceTotalsCard';

interface HistoryHeaderProps {
  summary: BikeSummary;
  query: string;
  matchCount: number;
  onChangeQuery: (query: string) => void;
}

export function HistoryHeader({
  summary,
  query,
  matchCount,
  onChangeQuery,
}: HistoryHeaderProps): ReactElement {
  const navigation = useNavigation();
  const bikeId = summary.bike.id;
  const addButton = (
    <Button
      variant="pill"
      icon={Plus}
      label="Add service"
      onPress={() => navigation.navigate('ServiceEntry', {bikeId})}
    />
  );
  if (summary.services.length === 0) {
    return (
      <EmptyState
        title="No services yet"
        message="Every job you record builds a service book that you can hand to a buyer.">
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <SearchField
        label="Search jobs, parts and notes"
        value={query}
        onChangeText={onChangeQuery}
      />
      {query === '' && (
        <>
          <ServiceTotalsCard summary={summary} />
          <Row>
            <Fill>{addButton}</Fill>
            <IconButton
              icon={ChartColumn}
              label="Hour log"
              onPress={() => navigation.navigate('HourLog', {bikeId})}
            />
            <ServiceBookButton summary={summary} />
          </Row>
        </>
      )}
      {matchCount === 0 && (
        <EmptyState title="No service matches" message="Try another word, or clear the search." />
      )}
    </>
  );
}
