import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import {formatDate} from '@roostline/core/units/formatTime';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {type Bar, BarChart} from '../../../components/charts/BarChart';
import {Figure} from '../../../components/Figure';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {
  type DatedRide,
  filterByDatePrefix,
  filterSeason,
  listMonthlyHours,
  listRideYears,
  listWeeklyHours,
  sumRides,
} from '../../../rides/rideTotals';
import {spacing} from '../../../theme';

const WEEK_LABEL_INTERVAL = 4;

interface Period {
  title: string;
  caption: string;
  rides: DatedRide[];
  chartTitle: string;
  bars: Bar[];
}

function describeSeason(rides: readonly DatedRide[], today: CalendarDate): Period {
  const bars = listWeeklyHours(rides, today).map(({startDate, movingHours}, index, weeks): Bar =>
    index === weeks.length - 1
      ? {value: movingHours, label: 'This week', isHighlighted: true}
      : {
          value: movingHours,
          label:
            (index + 1) % WEEK_LABEL_INTERVAL === 0 ? formatDate(startDate, 'dayMonth') : undefined,
        },
  );
  return {
    title: 'This season',
    caption: 'in the last 12 months',
    rides: filterSeason(rides, today),
    chartTitle: 'Hours a week, last 12 weeks',
    bars,
  };
}

function describeYear(rides: readonly DatedRide[], year: string, today: CalendarDate): Period {
  const bars = listMonthlyHours(rides, year).map(({startDate, movingHours}) => ({
    value: movingHours,
    label: formatDate(startDate, 'month').charAt(0),
    isHighlighted: startDate.slice(0, 7) === today.slice(0, 7),
  }));
  return {
    title: year,
    caption: today.startsWith(year) ? 'so far' : 'in the year',
    rides: filterByDatePrefix(rides, year),
    chartTitle: 'Hours a month',
    bars,
  };
}

interface TotalsCardProps {
  rides: readonly DatedRide[];
  today: CalendarDate;
  /** Undefined shows the season. */
  chosenYear: string | undefined;
  onYearChange: (year: string | undefined) => void;
}

/** Shows the season first; the arrows lead back through each calendar year that has rides. */
export const TotalsCard = memo(function TotalsCardView({
  rides,
  today,
  chosenYear,
  onYearChange,
}: TotalsCardProps): ReactElement {
  const {formatQuantity, formatHours, formatCount} = useFormatter();
  const years = listRideYears(rides);
  const yearIndex = years.findIndex(candidate => candidate === chosenYear);
  const year = years[yearIndex];
  const period = year ? describeYear(rides, year, today) : describeSeason(rides, today);
  const sums = sumRides(period.rides);

  return (
    <Card testID="ride-totals" style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Fill>
          <Text variant="bodyStrong">{period.title}</Text>
          <Text variant="caption" color="muted">
            {formatCount(sums.rideCount, 'ride')} {period.caption}
          </Text>
        </Fill>
        <IconButton
          icon={ChevronLeft}
          label="Earlier totals"
          backgroundColor="transparent"
          isDisabled={yearIndex === years.length - 1}
          onPress={() => onYearChange(years[yearIndex + 1])}
        />
        <IconButton
          icon={ChevronRight}
          label="Later totals"
          backgroundColor="transparent"
          isDisabled={!year}
          onPress={() => onYearChange(years[yearIndex - 1])}
        />
      </Row>
      <Row isWrapping style={styles.figures}>
        <Figure label="Distance" {...formatQuantity('distanceM', sums.distanceM)} />
        <Figure label="Moving" {...formatHours(sums.movingHours)} />
        <Figure label="Ascent" {...formatQuantity('lengthM', sums.ascentM)} />
      </Row>
      <BarChart
        label={`${period.chartTitle}: ${period.bars.map(bar => formatHours(bar.value).value).join(', ')}`}
        bars={period.bars}
        unit="h"
        height={84}
      />
      <Text variant="caption" color="muted">
        {period.chartTitle}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.md},
  header: {marginRight: -spacing.md},
  figures: {justifyContent: 'space-between'},
});
