import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {type ColorName, colors, sizes, spacing} from '../../../theme';
import {useCopyText} from './useCopyText';

/** Two lines at half the width of a small phone. */
const MAX_HALF_WIDTH_LENGTH = 28;

export interface Fact {
  label: string;
  /** A fact without a value is hidden. */
  value?: string;
  color?: ColorName;
  isFullWidth?: boolean;
  isCopyable?: boolean;
}

export function hasValue(fact: Fact): boolean {
  return Boolean(fact.value);
}

function FactCell({label, value = '', color, isFullWidth, isCopyable}: Fact): ReactElement {
  const copyText = useCopyText();
  const isLong = value.length * useWindowDimensions().fontScale > MAX_HALF_WIDTH_LENGTH;
  const style = isFullWidth || isLong ? styles.fullCell : styles.halfCell;
  const content = (
    <>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row>
        <Text variant="subheading" color={color} style={styles.value}>
          {value}
        </Text>
        {isCopyable && <Copy size={16} color={colors.accent} />}
      </Row>
    </>
  );
  if (!isCopyable) {
    return (
      <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Copy ${label} ${value}`}
      onPress={() => copyText(label, value)}
      style={[style, styles.target]}>
      {content}
    </Touchable>
  );
}

export function FactGrid({facts}: {facts: Fact[]}): ReactElement | null {
  if (!facts.some(hasValue)) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {facts.filter(hasValue).map(fact => (
        <FactCell key={fact.label} {...fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  halfCell: {width: '48.5%'},
  fullCell: {width: '100%'},
  target: {minHeight: sizes.target},
  value: {flexShrink: 1},
});
