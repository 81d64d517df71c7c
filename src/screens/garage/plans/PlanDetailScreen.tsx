import {findTaskKey} from '@roostline/core/garage/guidance/findTaskKey';
import {TASK_GUIDES} from '@roostline/core/garage/guidance/taskGuides';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Deferred} from '../../../components/Deferred';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {FieldRow} from '../../../components/forms/FieldRow';
import {IconButton} from '../../../components/IconButton';
import {Columns} from '../../../components/layout/Columns';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useBikeSummary} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {useRecord} from '../../../store/hooks';
import {ServiceCard} from '../services/ServiceCard';
import {PlanStatusCard} from './PlanStatusCard';
import {TaskGuideCard} from './TaskGuideCard';

const RECENT_SERVICE_COUNT = 3;

export function PlanDetailScreen({route, navigation}: ScreenProps<'PlanDetail'>): ReactElement {
  const {planId} = route.params;
  const summary = useBikeSummary(useRecord('servicePlans', planId)?.bikeId);
  const progress = summary?.plans.find(({plan}) => plan.id === planId);
  if (!summary || !progress) {
    return <DeletedRecordScreen noun="plan" />;
  }
  const {bikeId, task} = progress.plan;
  const taskKey = findTaskKey(progress.plan);
  const recentServices = summary.services
    .filter(service => service.planIds.includes(planId))
    .slice(0, RECENT_SERVICE_COUNT);
  return (
    <Screen
      header={
        <ScreenHeader
          title={task}
          actions={
            <IconButton
              icon={Pencil}
              label="Edit plan"
              onPress={() => navigation.navigate('PlanForm', {bikeId, planId})}
            />
          }
        />
      }
      footer={
        <FieldRow>
          <Button
            variant="outline"
            icon={ShoppingBag}
            label="Find parts"
            onPress={() => navigation.navigate('PartSearch', {bikeId, task})}
          />
          <Button
            icon={Check}
            label="Mark done"
            onPress={() => navigation.navigate('ServiceEntry', {bikeId, planIds: [planId]})}
          />
        </FieldRow>
      }>
      <Columns>
        <PlanStatusCard progress={progress} summary={summary} />
        {taskKey && (
          <Deferred>
            <TaskGuideCard guide={TASK_GUIDES[taskKey]} />
          </Deferred>
        )}
      </Columns>
      <Deferred>
        {recentServices.length > 0 && <SectionHeader title="Done before" />}
        {recentServices.map(service => (
          <ServiceCard key={service.id} service={service} summary={summary} />
        ))}
      </Deferred>
    </Screen>
  );
}
