import {computeOilMl} from '@roostline/core/pitCard/premix';
import type {Units} from '@roostline/core/records/settings';
import {type Formatter, createFormatter} from '@roostline/core/units/createFormatter';
import type {ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Figure} from '../../../components/Figure';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {MeasuringJug} from './MeasuringJug';

const JUG_CAPACITY_ML = 500;
const CAN_SIZES: Record<Units, number[]> = {
  metric: [1, 5, 10, 15, 20],
  imperial: [1, 2, 2.5, 3, 5],
};

export interface PremixResultProps {
  formatter: Formatter;
  /** In the formatter's fuel unit. */
  fuelAmount?: number;
  ratio?: number;
}

export function PremixResult({formatter, fuelAmount, ratio}: PremixResultProps): ReactElement {
  const oilMl =
    fuelAmount && ratio ? computeOilMl(formatter.toStoredValue('fuelL', fuelAmount), ratio) : 0;
  const otherFormatter = createFormatter(formatter.units === 'metric' ? 'imperial' : 'metric');
  return (
    <Card>
      <Row gap="md">
        <Fill aria-live="polite">
          <Text color="muted">Oil to add</Text>
          {oilMl > 0 ? (
            <>
              <Figure
                variant="figureLarge"
                color="accent"
                {...formatter.formatQuantity('volumeMl', oilMl)}
              />
              <Text variant="bodyMedium">
                {`${fuelAmount} ${formatter.getUnit('fuelL')} at ${ratio}:1`}
              </Text>
              <Text variant="caption" color="muted">
                {`Same as ${otherFormatter.formatQuantity('volumeMl', oilMl).text}`}
              </Text>
            </>
          ) : (
            <Text variant="heading">{ratio ? 'Enter the fuel' : 'Choose your ratio'}</Text>
          )}
        </Fill>
        <MeasuringJug fraction={oilMl / JUG_CAPACITY_ML} />
      </Row>
    </Card>
  );
}

export function PremixTable({
  formatter,
  ratio,
}: {
  formatter: Formatter;
  ratio: number;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="subheading">{`Other cans at ${ratio}:1`}</Text>
      {CAN_SIZES[formatter.units].map(size => {
        const fuelL = formatter.toStoredValue('fuelL', size);
        return (
          <DetailRow
            key={size}
            label={formatter.formatQuantity('fuelL', fuelL).text}
            value={formatter.formatQuantity('volumeMl', computeOilMl(fuelL, ratio)).text}
          />
        );
      })}
    </Card>
  );
}
