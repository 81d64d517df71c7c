import {useNavigation} from '@react-navigation/native';
import {getBikeName} from '@roostline/core/garage/bikeName';
import {createOutline} from '@roostline/core/geo/outline';
import type {Route} from '@roostline/core/records/routes';
import {type ReactElement, memo, useMemo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {TrackThumbnail} from '../../../components/charts/TrackThumbnail';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {getOverviewPoints} from '../../../routes/selectors';
import {useRecord} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {OfflineMarker} from '../offline/OfflineMarker';
import {describeRoute} from './routeText';

export interface RouteCardProps {
  route: Route;
  style?: StyleProp<ViewStyle>;
}

export const RouteCard = memo(function RouteCardView({route, style}: RouteCardProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const bike = useRecord('bikes', route.bikeId);
  const outline = useMemo(
    () => createOutline([getOverviewPoints(route.overview)]),
    [route.overview],
  );
  const shape = route.isLoop ? 'Loop' : 'A to B';
  return (
    <Card
      onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
      style={[styles.card, style]}>
      <TrackThumbnail outline={outline} />
      <Fill>
        <Text variant="subheading" numberOfLines={1}>
          {route.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {bike ? `${shape} · ${getBikeName(bike)}` : shape}
        </Text>
        <Text variant="bodyMedium">{describeRoute(route, formatter)}</Text>
        <OfflineMarker route={route} />
        <SyncMarker recordId={route.id} />
      </Fill>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
});
