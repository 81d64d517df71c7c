import {sumBy} from '@roostline/core/arrays/sumBy';
import {toCalendarDate, toLocalMidnight} from '@roostline/core/calendar/calendarDate';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {toHours} from '@roostline/core/garage/tenths';
import {countTenthsBetween, listUsageIntervals} from '@roostline/core/garage/usage';
import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {BarChart} from '../../../components/charts/BarChart';
import {Figure} from '../../../components/Figure';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';

const MONTH_COUNT = 12;

/** Oldest first, ending with the current month. */
function listMonthlyHours({ledger, today}: BikeSummary): {firstDate: string; hours: number}[] {
  const intervals = listUsageIntervals(ledger);
  return Array.from({length: MONTH_COUNT}, (_, index) => {
    const start = addMonths(startOfMonth(toLocalMidnight(today)), index + 1 - MONTH_COUNT);
    const tenths = countTenthsBetween(intervals, start.getTime(), addMonths(start, 1).getTime());
    return {firstDate: toCalendarDate(start), hours: toHours(tenths)};
  });
}

export function MonthlyHoursCard({summary}: {summary: BikeSummary}): ReactElement {
  const {formatHours, formatDate} = useFormatter();
  const {ledger, usage} = summary;
  const months = listMonthlyHours(summary);
  const yearHours = sumBy(months, month => month.hours);
  const bars = months.map(({firstDate, hours}, index) => ({
    value: hours,
    label: index % 2 === 1 ? formatDate(firstDate, 'month').slice(0, 3) : undefined,
    isHighlighted: index === MONTH_COUNT - 1,
  }));
  const description = months.map(
    ({firstDate, hours}) => `${formatDate(firstDate, 'month')} ${formatHours(hours).text}`,
  );
  return (
    <Card>
      <Row isWrapping style={styles.figures}>
        <Figure {...formatHours(ledger.currentHours)} label="On the meter" />
        {ledger.meters.length > 1 ? (
          <Figure {...formatHours(ledger.lifetimeHours)} label="Lifetime" />
        ) : (
          <Figure {...formatHours(yearHours)} label="In 12 months" />
        )}
        {usage.tenthsPerDay !== undefined && (
          <Figure {...formatHours(toHours(usage.tenthsPerDay * 7))} label="A week, lately" />
        )}
      </Row>
      <BarChart
        label={`Hours a month: ${description.join(', ')}`}
        bars={bars}
        unit="h"
        height={110}
      />
      <Text variant="caption" color="muted">
        Hours a month, last 12 months
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({figures: {justifyContent: 'space-between'}});
