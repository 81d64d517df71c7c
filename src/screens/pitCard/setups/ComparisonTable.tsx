import type {ComparisonRow} from '@roostline/core/pitCard/compareSetups';
import EqualNot from 'lucide-react-native/icons/equal-not';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, radii, spacing} from '../../../theme';

const MARKER_SIZE = 14;

export interface ComparisonTableProps {
  firstName: string;
  secondName: string;
  rows: ComparisonRow[];
}

function describeRow({
  label,
  firstText = 'not set',
  secondText = 'not set',
  isDifferent,
}: ComparisonRow): string {
  return isDifferent
    ? `${label} differs: ${firstText}, ${secondText}`
    : `${label} is the same: ${firstText}`;
}

function TableRow({row}: {row: ComparisonRow}): ReactElement {
  const {label, firstText = '–', secondText = '–', isDifferent} = row;
  const variant = isDifferent ? 'bodyStrong' : 'body';
  return (
    <Row
      accessible
      role="group"
      aria-label={describeRow(row)}
      gap="xs"
      style={[styles.row, isDifferent && styles.differentRow]}>
      <Text variant="caption" color={isDifferent ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={variant}
        color={isDifferent ? 'text' : 'muted'}
        align="center"
        style={styles.value}>
        {firstText}
      </Text>
      <View style={styles.marker}>
        {isDifferent && <EqualNot size={MARKER_SIZE} color={colors.accent} />}
      </View>
      <Text
        variant={variant}
        color={isDifferent ? 'accent' : 'muted'}
        align="center"
        style={styles.value}>
        {secondText}
      </Text>
    </Row>
  );
}

export function ComparisonTable({firstName, secondName, rows}: ComparisonTableProps): ReactElement {
  const {formatCount} = useFormatter();
  const differenceCount = rows.filter(row => row.isDifferent).length;
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.row}>
        <Text variant="captionStrong" color="muted" style={styles.label}>
          {differenceCount > 0 ? formatCount(differenceCount, 'difference') : 'No differences'}
        </Text>
        <Text variant="subheading" align="center" style={styles.value}>
          {firstName}
        </Text>
        <View style={styles.marker} />
        <Text variant="subheading" color="accent" align="center" style={styles.value}>
          {secondName}
        </Text>
      </Row>
      {rows.map(row => (
        <TableRow key={row.label} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm, gap: spacing.xs},
  row: {padding: spacing.sm, borderRadius: radii.small},
  differentRow: {backgroundColor: colors.inset},
  label: {flex: 6},
  value: {flex: 5},
  marker: {width: MARKER_SIZE},
});
