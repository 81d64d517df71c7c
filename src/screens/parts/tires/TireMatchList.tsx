import {useNavigation} from '@react-navigation/native';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {formatPartName} from '@roostline/core/catalogue/part';
import {UNLISTED_TIRE_ID} from '@roostline/core/records/parts';
import {type TireMatch, matchTires} from '@roostline/core/tires/matchTires';
import {parseTireSize} from '@roostline/core/tires/tireSize';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {Notice} from '../../../components/feedback/Notice';
import {CardList} from '../../../components/layout/CardList';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useRefresh, useTireCatalogue} from '../../../parts/hooks';
import {spacing} from '../../../theme';
import type {TireChoice} from '../params';
import {ConnectionProblem} from '../shop/ConnectionProblem';
import {ShopProblem} from '../shop/ShopProblem';
import {TireMatchCard} from './TireMatchCard';
import type {MatcherForm} from './useMatcherForm';

type ChosenTire = Pick<TireChoice, 'tireModelId' | 'tireName' | 'size'>;

function toChosenTire({model, offer}: TireMatch): ChosenTire {
  return {tireModelId: model.id, tireName: formatPartName(model), size: offer.size};
}

/** `header` scrolls with the matches. */
export function TireMatchList({
  form,
  header,
}: {
  form: MatcherForm;
  header?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const {formatCount, formatDate} = useFormatter();
  const catalogue = useTireCatalogue();
  const {error, refresh} = useRefresh(useAccount().catalogue);
  const {bike, position, terrain, includesEquivalents} = form;
  const size = parseTireSize(form.sizeText);
  const use = form.use === 'any' ? undefined : form.use;
  const info = catalogue?.info;
  const matches =
    catalogue && size
      ? matchTires(catalogue.tires, {position, size, terrain, use, includesEquivalents})
      : [];

  function fitTire(bikeId: string, tire: ChosenTire): void {
    navigation.navigate('FitTire', {bikeId, position, terrain, ...tire});
  }

  function renderEmptyState(): ReactElement {
    if (!catalogue && error) {
      return <ConnectionProblem error={error} onRetry={refresh} />;
    }
    if (!catalogue) {
      return <LoadingState message="Loading the tire catalogue" />;
    }
    if (!info) {
      return <ShopProblem kind="noCatalogue" />;
    }
    if (!size) {
      return (
        <EmptyState
          title="Check the sidewall"
          message="The size is moulded into the side of your tire."
        />
      );
    }
    return (
      <EmptyState
        title="No tires match"
        message={`No ${position} tire in ${size} is listed for this terrain and use. Try another terrain or use.`}
      />
    );
  }

  return (
    <CardList
      // The fields above fill most of the first frame.
      initialNumToRender={1}
      data={matches}
      keyExtractor={match => match.offer.sku}
      renderItem={({item}) =>
        info ? (
          <TireMatchCard
            match={item}
            currency={info.currency}
            onFit={bike && (() => fitTire(bike.id, toChosenTire(item)))}
          />
        ) : null
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {info && error !== undefined && (
            <Notice
              icon={WifiOff}
              message={`Offline. Catalogue of ${formatDate(toCalendarDate(info.importedAt))}.`}
            />
          )}
          {matches.length > 0 && (
            <SectionHeader title={formatCount(matches.length, 'matching tire')} />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        bike && (
          <Button
            variant="link"
            label="My tire is not listed"
            onPress={() => fitTire(bike.id, {tireModelId: UNLISTED_TIRE_ID, size})}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({header: {gap: spacing.md}});
