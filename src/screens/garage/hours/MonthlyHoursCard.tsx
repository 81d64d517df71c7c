import {sumBy} from '@roostline/core/arrays/sumBy';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {listMonthlyHours} from '@roostline/core/garage/monthlyHours';
import {toHours} from '@roostline/core/garage/tenths';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {BarChart} from '../../../components/charts/BarChart';
import {Figure} from '../../../components/Figure';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';

export function MonthlyHoursCard({summary}: {summary: BikeSummary}): ReactElement {
  const {formatHours, formatDate} = useFormatter();
  const {ledger, usage} = summary;
  const months = listMonthlyHours(summary);
  const yearHours = sumBy(months, month => month.hours);
  const bars = months.map(({firstDate, hours}, index) => ({
    value: hours,
    label: index % 2 === 1 ? formatDate(firstDate, 'month').slice(0, 3) : undefined,
    isHighlighted: index === months.length - 1,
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
