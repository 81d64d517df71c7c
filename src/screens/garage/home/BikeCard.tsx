import {useNavigation} from '@react-navigation/native';
import {describeBike, getBikeName} from '@roostline/core/garage/bikeName';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {STATUS_LABELS, describeRemaining} from '@roostline/core/garage/planText';
import Timer from 'lucide-react-native/icons/timer';
import {type ReactElement, memo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {sizes, spacing} from '../../../theme';
import {BikePicture} from '../shared/BikePicture';
import {BikeSyncMarker} from '../shared/BikeSyncMarker';
import {PlanProgressBar} from '../shared/PlanProgressBar';
import {StatusBadge} from '../shared/StatusBadge';

interface BikeCardProps {
  summary: BikeSummary;
  onLogHours: (bikeId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export const BikeCard = memo(function BikeCardView({
  summary,
  onLogHours,
  style,
}: BikeCardProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {bike, status} = summary;
  const [nextJob] = summary.plans;
  const name = getBikeName(bike);
  const hours = formatter.formatHours(summary.ledger.currentHours);
  const nextJobText = nextJob
    ? `${nextJob.plan.task} · ${describeRemaining(nextJob, formatter)}`
    : 'No service plans yet';
  const openBike = (): void => navigation.navigate('BikeDetail', {bikeId: bike.id});
  return (
    <Card testID="bike-card" style={style}>
      <Touchable
        aria-label={[name, describeBike(bike), hours.text, STATUS_LABELS[status]].join(', ')}
        onPress={openBike}>
        <Row gap="md">
          <BikePicture bike={bike} width={104} />
          <Fill>
            <Text variant="subheading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {describeBike(bike)}
            </Text>
            <Row gap="xs" isWrapping style={styles.figures}>
              <Figure {...hours} />
              <StatusBadge status={status} />
            </Row>
          </Fill>
        </Row>
      </Touchable>
      <Row gap="md">
        <Touchable aria-label={nextJobText} onPress={openBike} style={styles.nextJob}>
          <Text variant="caption" color={nextJob ? 'text' : 'muted'} numberOfLines={3}>
            {nextJobText}
          </Text>
          {nextJob && <PlanProgressBar progress={nextJob} />}
        </Touchable>
        <Button
          variant="pill"
          icon={Timer}
          label="Log hours"
          accessibilityLabel={`Log hours for ${name}`}
          onPress={() => onLogHours(bike.id)}
        />
      </Row>
      <BikeSyncMarker bikeId={bike.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  figures: {justifyContent: 'space-between', marginTop: spacing.xs},
  nextJob: {flex: 1, minHeight: sizes.target, justifyContent: 'center', gap: 6},
});
