import {useNavigation} from '@react-navigation/native';
import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Route} from '@roostline/core/records/routes';
import {type ReactElement, memo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {OfflineMarker} from '../offline/OfflineMarker';
import {describeRoute, describeShape} from './routeText';
import {RouteThumbnail} from './RouteThumbnail';

export interface RouteCardProps {
  route: Route;
  style?: StyleProp<ViewStyle>;
}

export const RouteCard = memo(function RouteCardView({route, style}: RouteCardProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const bike = useRecord('bikes', route.bikeId);
  const shape = describeShape(route.isLoop);
  return (
    <Card
      onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
      style={[styles.card, style]}>
      <RouteThumbnail route={route} />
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
