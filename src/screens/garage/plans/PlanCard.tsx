import {useNavigation} from '@react-navigation/native';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import type {PlanProgress} from '@roostline/core/garage/planStatus';
import {
  describeForecast,
  describeInterval,
  describeLastDone,
  describeRemaining,
} from '@roostline/core/garage/planText';
import {joinDetails} from '@roostline/core/text/joinDetails';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, sizes, spacing} from '../../../theme';
import {PlanProgressBar} from '../shared/PlanProgressBar';
import {StatusBadge} from '../shared/StatusBadge';

export interface PlanCardProps {
  progress: PlanProgress;
  summary: BikeSummary;
}

export const PlanCard = memo(function PlanCardView({
  progress,
  summary,
}: PlanCardProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {plan} = progress;
  const dueText = joinDetails(
    describeRemaining(progress, formatter),
    describeForecast(progress, summary, formatter),
  );
  return (
    <Card testID="plan-card" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
        style={styles.heading}>
        <Row gap="xs">
          <Text variant="subheading" numberOfLines={2} style={styles.task}>
            {plan.task}
          </Text>
          <ChevronRight size={16} color={colors.muted} />
          <Fill />
          <StatusBadge status={progress.status} />
        </Row>
        <Text variant="caption" color="muted">
          {describeInterval(plan, formatter)} · {describeLastDone(progress, summary, formatter)}
        </Text>
      </Touchable>
      <Row gap="md">
        <Fill style={styles.progress}>
          <PlanProgressBar progress={progress} />
          <Text variant="caption">{dueText}</Text>
        </Fill>
        <Button
          variant="pill"
          label="Mark done"
          accessibilityLabel={`Mark done: ${plan.task}`}
          onPress={() =>
            navigation.navigate('ServiceEntry', {bikeId: plan.bikeId, planIds: [plan.id]})
          }
        />
      </Row>
      <SyncMarker recordId={plan.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  heading: {minHeight: sizes.target, justifyContent: 'center', gap: 2},
  task: {flexShrink: 1},
  progress: {gap: 6},
});
