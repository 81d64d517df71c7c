import {describeBike, getBikeName} from '@roostline/core/garage/bikeName';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {describeRemaining} from '@roostline/core/garage/planText';
import type {Bike} from '@roostline/core/records/garage';
import type {BikeSpec} from '@roostline/core/records/pitCard';
import type {WheelSummary} from '@roostline/core/tires/wheelSummary';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {joinDetails} from '@roostline/core/text/joinDetails';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {useBikeSummary} from '../../../garage/hooks';
import {selectBikeSpec} from '../../../pitCard/selectors';
import {useAppSelector} from '../../../store/hooks';
import {BikePicture} from '../../garage/shared/BikePicture';
import {STATUS_TONES, StatusBadge} from '../../garage/shared/StatusBadge';
import {useTireSummary} from '../../parts/tires/useTireSummary';
import {ENGINE_OIL_LABELS} from '../engineOilLabels';
import {type Fact, FactGrid} from './FactGrid';

function listMaintenanceFacts({ledger, plans}: BikeSummary, formatter: Formatter): Fact[] {
  const hours = {label: 'Hours', value: formatter.formatHours(ledger.currentHours).text};
  const [nextJob] = plans;
  if (!nextJob) {
    return [hours];
  }
  return [
    hours,
    {
      label: joinDetails('Next job', describeRemaining(nextJob, formatter)),
      value: nextJob.plan.task,
      color: nextJob.status === 'ok' ? undefined : STATUS_TONES[nextJob.status],
    },
  ];
}

function createTireFact(label: string, {size, inflation}: WheelSummary): Fact {
  return inflation ? {label: joinDetails(label, size), value: inflation} : {label, value: size};
}

function listEngineFacts(spec: BikeSpec, bike: Bike, formatter: Formatter): Fact[] {
  function describeOil(grade: string | undefined, volumeL: number | undefined): string {
    return joinDetails(grade, volumeL ? formatter.formatQuantity('oilL', volumeL).text : undefined);
  }
  const hasPremix = bike.stroke === '2T' && spec.premixRatio !== undefined;
  return [
    {label: 'Fuel', value: spec.fuel},
    {label: 'Premix', value: hasPremix ? `${spec.premixRatio}:1` : undefined},
    {label: ENGINE_OIL_LABELS[bike.stroke], value: describeOil(spec.engineOil, spec.engineOilL)},
    {label: 'Gear oil', value: describeOil(spec.gearOil, spec.gearOilL)},
    {label: 'Spark plug', value: spec.sparkPlug},
  ];
}

export function BikeCard({bike}: {bike: Bike}): ReactElement {
  const formatter = useFormatter();
  const summary = useBikeSummary(bike.id);
  const tires = useTireSummary(bike.id);
  const spec = useAppSelector(state => selectBikeSpec(state, bike.id));
  return (
    <Card>
      <Row gap="md">
        <BikePicture bike={bike} width={64} />
        <Fill>
          <Text role="heading" aria-level={2} variant="subheading" numberOfLines={2}>
            {getBikeName(bike)}
          </Text>
          <Text variant="caption" color="muted">
            {describeBike(bike)}
          </Text>
        </Fill>
        {summary && <StatusBadge status={summary.status} />}
      </Row>
      <Divider />
      {summary && <FactGrid facts={listMaintenanceFacts(summary, formatter)} />}
      <FactGrid
        facts={[createTireFact('Front tire', tires.front), createTireFact('Rear tire', tires.rear)]}
      />
      {spec && <FactGrid facts={listEngineFacts(spec, bike, formatter)} />}
    </Card>
  );
}
