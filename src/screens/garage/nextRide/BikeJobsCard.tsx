import {useNavigation} from '@react-navigation/native';
import {getBikeName} from '@roostline/core/garage/bikeName';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {type PlannedRide, type RideJob, listRideJobs} from '@roostline/core/garage/nextRide';
import {describeRemaining} from '@roostline/core/garage/planText';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wrench from 'lucide-react-native/icons/wrench';
import {type ReactElement, memo, useState} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useDeferredItems} from '../../../components/Deferred';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Divider} from '../../../components/layout/Divider';
import type {Tone} from '../../../theme';
import {BikeRow} from '../shared/BikeRow';
import {STATUS_ICONS} from '../shared/StatusBadge';

const FIRST_FRAME_JOB_COUNT = 7;
const REASONS: Record<RideJob['reason'], {label: string; icon: LucideIcon; tone: Tone}> = {
  overdue: {label: 'Overdue', icon: STATUS_ICONS.overdue, tone: 'danger'},
  dueByDate: {label: 'Due by ride day', icon: CalendarClock, tone: 'warning'},
  dueByHours: {label: 'Due during the ride', icon: STATUS_ICONS.dueSoon, tone: 'warning'},
  dueAfter: {label: 'Can wait', icon: Hourglass, tone: 'muted'},
};

export const BikeJobsCard = memo(function BikeJobsCardView({
  summary,
  ride,
}: {
  summary: BikeSummary;
  ride: PlannedRide;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [selectionByPlanId, setSelectionByPlanId] = useState<Record<string, boolean>>({});
  const {bike, currentHours} = summary.ledger;
  const jobs = listRideJobs(summary, ride);
  const mountedJobs = useDeferredItems(jobs, FIRST_FRAME_JOB_COUNT);
  const planIds = jobs
    .filter(({progress, reason}) => selectionByPlanId[progress.plan.id] ?? reason !== 'dueAfter')
    .map(({progress}) => progress.plan.id);
  const hasPlans = summary.plans.length > 0;
  const isReady = hasPlans && jobs.every(job => job.reason === 'dueAfter');
  const buttonLabel =
    planIds.length > 0
      ? `Mark ${formatter.formatCount(planIds.length, 'job')} done`
      : 'Tick the jobs you did';
  return (
    <Card testID="bike-jobs">
      <BikeRow
        bike={bike}
        caption={
          hasPlans
            ? `${formatter.formatHours(currentHours + ride.hours).text} after the ride`
            : 'No service plans yet'
        }
        trailing={isReady && <Badge label="Ready" tone="ok" icon={STATUS_ICONS.ok} />}
      />
      {jobs.length > 0 && (
        <>
          <Divider />
          {mountedJobs.map(({progress, reason}) => (
            <ToggleRow
              key={progress.plan.id}
              role="checkbox"
              icon={REASONS[reason].icon}
              iconColor={REASONS[reason].tone}
              label={progress.plan.task}
              description={`${REASONS[reason].label} · ${describeRemaining(progress, formatter)}`}
              value={planIds.includes(progress.plan.id)}
              onChange={isSelected =>
                setSelectionByPlanId({...selectionByPlanId, [progress.plan.id]: isSelected})
              }
            />
          ))}
          <Button
            variant="pill"
            icon={Wrench}
            label={buttonLabel}
            accessibilityLabel={`${buttonLabel} on ${getBikeName(bike)}`}
            isDisabled={planIds.length === 0}
            onPress={() => navigation.navigate('ServiceEntry', {bikeId: bike.id, planIds})}
          />
        </>
      )}
    </Card>
  );
});
