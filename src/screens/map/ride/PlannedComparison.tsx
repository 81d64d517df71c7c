import {useNavigation} from '@react-navigation/native';
import type {GeoPoint} from '@roostline/core/geo/point';
import type {Ride} from '@roostline/core/records/rides';
import {type RouteComparison, compareWithRoute} from '@roostline/core/routes/compareWithRoute';
import RouteIcon from 'lucide-react-native/icons/route';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Divider} from '../../../components/layout/Divider';
import {Row} from '../../../components/layout/Row';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useRoutePoints} from '../../../routes/useRoutePoints';
import {useRecord} from '../../../store/hooks';
import {DIRECTION_LABELS, formatAscent} from '../shared/routeText';

export interface PlannedComparisonProps {
  ride: Ride;
  /** Memoise it: the comparison runs again whenever its identity changes. */
  riddenLines: readonly (readonly GeoPoint[])[];
}

function ComparisonRow({
  label,
  planned,
  ridden,
}: Record<'label' | 'planned' | 'ridden', string>): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: planned ${planned}, ridden ${ridden}`}>
      <Text color="muted" style={styles.cell}>
        {label}
      </Text>
      <Text variant="bodyMedium" align="right" style={styles.cell}>
        {planned}
      </Text>
      <Text variant="bodyMedium" align="right" style={styles.cell}>
        {ridden}
      </Text>
    </Row>
  );
}

function Coverage({coveredFraction, offRouteM}: RouteComparison): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <Divider />
      <DetailRow label="Route covered" value={`${Math.round(coveredFraction * 100)}%`} />
      <ProgressBar label="Route covered" fraction={coveredFraction} />
      <DetailRow
        label="Ridden off the route"
        value={formatter.formatQuantity('distanceM', offRouteM).text}
      />
    </>
  );
}

/** Compares a ride with the route that it followed. Renders nothing without one. */
export function PlannedComparison({
  ride,
  riddenLines,
}: PlannedComparisonProps): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const route = useRecord('routes', ride.routeId);
  const result = useRoutePoints(route);
  const points = result.status === 'loaded' ? result.value : undefined;
  const comparison = useMemo(
    () =>
      points?.length && riddenLines.length > 0 ? compareWithRoute(points, riddenLines) : undefined,
    [points, riddenLines],
  );

  if (!route) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={RouteIcon}
        label="Planned against ridden"
        description={
          ride.direction === 'none'
            ? route.name
            : `${route.name} · ${DIRECTION_LABELS[ride.direction]}`
        }
        onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
      />
      <Row aria-hidden>
        {['', 'Planned', 'Ridden'].map(heading => (
          <Text
            key={heading}
            variant="captionStrong"
            color="muted"
            align="right"
            style={styles.cell}>
            {heading}
          </Text>
        ))}
      </Row>
      <ComparisonRow
        label="Distance"
        planned={formatter.formatQuantity('distanceM', route.distanceM).text}
        ridden={formatter.formatQuantity('distanceM', ride.distanceM).text}
      />
      <ComparisonRow
        label="Ascent"
        planned={formatAscent(route.ascentM, formatter)}
        ridden={formatAscent(ride.ascentM, formatter)}
      />
      {comparison && <Coverage {...comparison} />}
    </Card>
  );
}

const styles = StyleSheet.create({cell: {flex: 1}});
