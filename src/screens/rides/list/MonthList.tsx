import {useNavigation, useScrollToTop} from '@react-navigation/native';
import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useCallback, useMemo, useRef} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {cardListProps} from '../../../components/layout/CardList';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {type MonthSection, groupRidesByMonth} from '../../../rides/rideList';
import {type DatedRide, sumRides} from '../../../rides/rideTotals';
import {spacing} from '../../../theme';
import {RideCard} from './RideCard';

interface MonthListProps {
  rides: readonly DatedRide[];
  today: CalendarDate;
  header?: ReactElement;
}

function MonthHeader({section, today}: {section: MonthSection; today: CalendarDate}): ReactElement {
  const {formatDate, formatCount, formatQuantity} = useFormatter();
  const {rideCount, distanceM} = sumRides(section.data);
  const isCurrentYear = section.key.slice(0, 4) === today.slice(0, 4);
  return (
    <Row isWrapping style={styles.month}>
      <Text role="heading" aria-level={2} variant="heading">
        {formatDate(`${section.key}-01`, isCurrentYear ? 'month' : 'monthYear')}
      </Text>
      <Text variant="caption" color="muted">
        {formatCount(rideCount, 'ride')} · {formatQuantity('distanceM', distanceM).text}
      </Text>
    </Row>
  );
}

export function MonthList({rides, today, header}: MonthListProps): ReactElement {
  const navigation = useNavigation();
  const list = useRef<SectionList<DatedRide, MonthSection>>(null);
  const sections = useMemo(() => groupRidesByMonth(rides), [rides]);
  const openRide = useCallback(
    (rideId: string) => navigation.navigate('RideDetail', {rideId}),
    [navigation],
  );
  useScrollToTop(list);

  return (
    <SectionList
      ref={list}
      sections={sections}
      keyExtractor={({ride}) => ride.id}
      renderSectionHeader={({section}) => <MonthHeader section={section} today={today} />}
      renderItem={({item}) => (
        <View style={styles.item}>
          <RideCard ride={item.ride} onOpen={openRide} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No matching rides"
          message="Try a name, a bike, a month, or a label such as “crash”."
        />
      }
      stickySectionHeadersEnabled={false}
      {...cardListProps}
      initialNumToRender={4}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  month: {
    justifyContent: 'space-between',
    alignItems: 'baseline',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  item: {paddingBottom: spacing.md},
});
