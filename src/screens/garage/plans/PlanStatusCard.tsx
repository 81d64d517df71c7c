import {addCalendarDays} from '@roostline/core/calendar/calendarDate';
import {getBikeName} from '@roostline/core/garage/bikeName';
import {
  describeForecast,
  describeInterval,
  describeRemaining,
} from '@roostline/core/garage/planText';
import {toHours} from '@roostline/core/garage/tenths';
import type {Formatter} from '@roostline/core/units/createFormatter';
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

/** `89.0 h or 4 May 2027`. Omits hours that lie before the current meter's zero. */
function describeDuePoint({progress, summary}: PlanCardProps, formatter: Formatter): string {
  const {tenthsLeft = -Infinity, daysLeft} = progress;
  const dueTenths = summary.ledger.latestEntry.meterTenths + tenthsLeft;
  return [
    dueTenths >= 0 && formatter.formatHours(toHours(dueTenths)).text,
    daysLeft !== undefined && formatter.formatDate(addCalendarDays(summary.today, daysLeft)),
  ]
    .filter(Boolean)
    .join(' or ');
}

export function PlanStatusCard({progress, summary}: PlanCardProps): ReactElement {
  const formatter = useFormatter();
  const {plan, lastDone} = progress;
  const duePoint = describeDuePoint({progress, summary}, formatter);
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
