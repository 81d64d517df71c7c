import {
  type Sag,
  type SagRange,
  TYPICAL_SAG_RANGES,
  classifySag,
  getSagAdvice,
} from '@roostline/core/pitCard/sag';
import type {Formatter} from '@roostline/core/units/createFormatter';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

const FIGURES = [
  {field: 'riderSagMm', label: 'Rider sag'},
  {field: 'staticSagMm', label: 'Static sag'},
] as const;

const BADGES = {
  low: {label: 'Low', tone: 'warning', icon: ArrowDown},
  typical: {label: 'Typical', tone: 'ok', icon: CircleCheck},
  high: {label: 'High', tone: 'warning', icon: ArrowUp},
} as const;

interface SagResultProps {
  sag: Sag;
  isFullSize: boolean;
  formatter: Formatter;
}

export function SagResult({sag, isFullSize, formatter}: SagResultProps): ReactElement {
  const {formatQuantity} = formatter;
  function formatRange({minMm, maxMm}: SagRange): string {
    return `${formatQuantity('lengthMm', minMm).value} to ${formatQuantity('lengthMm', maxMm).text}`;
  }
  return (
    <Card>
      <Row>
        {FIGURES.map(({field, label}) => (
          <Fill key={field} style={styles.figure}>
            <Figure
              variant="figureLarge"
              label={label}
              {...formatQuantity('lengthMm', sag[field])}
            />
            {isFullSize && (
              <Badge {...BADGES[classifySag(sag[field], TYPICAL_SAG_RANGES[field])]} />
            )}
          </Fill>
        ))}
      </Row>
      <Divider />
      {isFullSize && <Text>{getSagAdvice(sag)}</Text>}
      <Text variant="caption" color="muted">
        {isFullSize
          ? `Many full-size bikes run ${formatRange(TYPICAL_SAG_RANGES.riderSagMm)} and ${formatRange(TYPICAL_SAG_RANGES.staticSagMm)}. Your owner’s manual comes first.`
          : 'Small bikes run less sag than full-size ones. Compare with your owner’s manual.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({figure: {gap: spacing.xs}});
