import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {
  type ServiceTotals,
  listYearTotals,
  sumAllYears,
} from '@roostline/core/garage/history/serviceTotals';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {Fragment, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, sizes, spacing} from '../../../theme';

interface TotalsRowProps {
  title: string;
  totals: ServiceTotals;
  icon?: ReactElement;
}

function TotalsRow({title, totals, icon}: TotalsRowProps): ReactElement {
  const {formatCount, formatHours, formatMoney} = useFormatter();
  return (
    <Row style={styles.row}>
      <Fill>
        <Row gap="xs">
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
          {icon}
        </Row>
        <Text variant="caption" color="muted">
          {formatCount(totals.serviceCount, 'service')} · {formatHours(totals.riddenHours).text}{' '}
          ridden
        </Text>
      </Fill>
      <View>
        {totals.costs.map(({currency, amount, amountPerHour}) => (
          <Fragment key={currency}>
            <Text variant="subheading" align="right">
              {formatMoney(amount, currency)}
            </Text>
            {amountPerHour !== undefined && (
              <Text variant="caption" color="muted" align="right">
                {formatMoney(amountPerHour, currency)} per hour
              </Text>
            )}
          </Fragment>
        ))}
      </View>
    </Row>
  );
}

export function ServiceTotalsCard({summary}: {summary: BikeSummary}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <TotalsRow
          title="All years"
          totals={sumAllYears(summary)}
          icon={<Chevron size={20} color={colors.accent} />}
        />
      </Touchable>
      {isExpanded &&
        listYearTotals(summary).map(totals => (
          <Fragment key={totals.year}>
            <Divider />
            <TotalsRow title={String(totals.year)} totals={totals} />
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  row: {minHeight: sizes.target},
  title: {flexShrink: 1},
});
