import {getBikeName} from '@roostline/core/garage/bikeName';
import {
  describeDuePoint,
  describeForecast,
  describeInterval,
  describeRemaining,
} from '@roostline/core/garage/planText';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {PlanProgressBar} from '../shared/PlanProgressBar';
import {StatusBadge} from '../shared/StatusBadge';
import type {PlanCardProps} from './PlanCard';

export function PlanStatusCard({progress, summary}: PlanCardProps): ReactElement {
  const formatter = useFormatter();
  const {plan, lastDone} = progress;
  const duePoint = describeDuePoint(progress, summary, formatter);
  const forecast = describeForecast(progress, summary, formatter);
  const isLastDoneKnown =
    lastDone.source === 'service' ||
    (plan.baselineHours !== undefined && plan.baselineDate !== undefined);
  const meterNote = lastDone.meterId === summary.ledger.meterId ? '' : ' (old meter)';
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="title">{describeRemaining(progress, formatter)}</Text>
        </Fill>
        <StatusBadge status={progress.status} />
      </Row>
      <PlanProgressBar progress={progress} />
      <DetailRow label="Bike" value={getBikeName(summary.bike)} />
      <DetailRow label="Interval" value={describeInterval(plan, formatter)} />
      <DetailRow
        label={isLastDoneKnown ? 'Last done' : 'Counts from'}
        value={`${formatter.formatHours(lastDone.hours).text}${meterNote} · ${formatter.formatDate(lastDone.date)}`}
      />
      {duePoint !== '' && <DetailRow label="Due" value={duePoint} />}
      {forecast !== undefined && plan.intervalHours !== undefined && (
        <DetailRow label="Forecast" value={forecast} />
      )}
      <SyncMarker recordId={plan.id} />
    </Card>
  );
}
