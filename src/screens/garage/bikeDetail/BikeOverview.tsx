import {useNavigation} from '@react-navigation/native';
import {countDaysBetween, toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {describeDate, describeRemaining} from '@roostline/core/garage/planText';
import type {Bike} from '@roostline/core/records/garage';
import type {Formatter} from '@roostline/core/units/createFormatter';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {BikeIllustration} from '../../../components/illustrations/BikeIllustration';
import {Divider} from '../../../components/layout/Divider';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, spacing} from '../../../theme';
import {getMakeColor} from '../../../theme/bikeColors';
import {useTireSummary} from '../../parts/tires/useTireSummary';
import {PhotoViewer} from '../photos/PhotoViewer';
import {BikePicture} from '../shared/BikePicture';
import {BikeSyncMarker} from '../shared/BikeSyncMarker';
import {STATUS_TONES, StatusBadge} from '../shared/StatusBadge';

const DUE_ITEM_COUNT = 3;
const MAX_RELATIVE_DAYS = 30;

function describeLastReading({ledger, today}: BikeSummary, formatter: Formatter): string {
  const date = toCalendarDate(ledger.latestEntry.timeMs);
  const dayCount = countDaysBetween(date, today);
  const verb = ledger.latestEntry.kind === 'ride' ? 'Ridden' : 'Read';
  if (dayCount <= 1) {
    return `${verb} ${dayCount === 1 ? 'yesterday' : 'today'}`;
  }
  return `${verb} ${dayCount <= MAX_RELATIVE_DAYS ? `${dayCount} days ago` : describeDate(date, today, formatter)}`;
}

function OverviewPicture({bike}: {bike: Bike}): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number>();
  if (!bike.photoUrl) {
    return <BikeIllustration width={140} color={getMakeColor(bike.make)} />;
  }
  return (
    <View>
      <Touchable aria-label="View photo" onPress={() => setViewedIndex(0)}>
        <BikePicture bike={bike} width={132} />
      </Touchable>
      <PhotoViewer photoUrls={[bike.photoUrl]} index={viewedIndex} onChangeIndex={setViewedIndex} />
    </View>
  );
}

export const BikeOverview = memo(function BikeOverviewView({
  summary,
}: {
  summary: BikeSummary;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {bike, ledger} = summary;
  const tires = useTireSummary(bike.id);
  const dueItems = bike.archivedAt ? [] : summary.plans.slice(0, DUE_ITEM_COUNT);
  return (
    <Card testID="bike-overview" style={styles.card}>
      <Row>
        <Touchable
          accessibilityHint="Opens the hour log"
          onPress={() => navigation.navigate('HourLog', {bikeId: bike.id})}
          style={styles.fill}>
          <Figure
            variant={ledger.currentHours < 1000 ? 'figureLarge' : 'title'}
            {...formatter.formatHours(ledger.currentHours)}
          />
          {ledger.meters.length > 1 && (
            <Text variant="caption">
              Lifetime {formatter.formatHours(ledger.lifetimeHours).text}
            </Text>
          )}
          <Row gap="xs" style={styles.lastReading}>
            <Text variant="caption" color="muted" style={styles.shrink}>
              {describeLastReading(summary, formatter)}
            </Text>
            <ChevronRight size={14} color={colors.muted} />
          </Row>
          {bike.archivedAt ? (
            <Badge label="Archived" tone="muted" icon={Archive} />
          ) : (
            <StatusBadge status={summary.status} />
          )}
        </Touchable>
        <OverviewPicture bike={bike} />
      </Row>
      <Divider />
      {dueItems.length > 0 && (
        <>
          <View style={styles.dueItems}>
            {dueItems.map(progress => (
              <Row key={progress.plan.id} accessible>
                <Text numberOfLines={1} style={styles.fill}>
                  {progress.plan.task}
                </Text>
                <Text color={progress.status === 'ok' ? 'muted' : STATUS_TONES[progress.status]}>
                  {describeRemaining(progress, formatter)}
                </Text>
              </Row>
            ))}
          </View>
          <Divider />
        </>
      )}
      <Row isWrapping gap="xs" style={styles.tires}>
        <Text variant="caption" color="muted">
          F {tires.front.text}
        </Text>
        <Text variant="caption" color="muted">
          R {tires.rear.text}
        </Text>
      </Row>
      <BikeSyncMarker bikeId={bike.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  lastReading: {marginBottom: 6},
  dueItems: {gap: 2},
  tires: {justifyContent: 'space-between'},
});
