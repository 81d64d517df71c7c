import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useFormatter} from '../../account/useSettings';
import {MapPill, type MapPillProps} from '../../components/map/MapPill';
import type {GpsQuality} from '../../recording/gpsQuality';
import {useGpsQuality} from './useGpsQuality';

export function GpsPill(): ReactElement {
  const formatter = useFormatter();
  const {quality, accuracyM} = useGpsQuality();
  const accuracy =
    accuracyM === undefined ? '' : ` ±${formatter.formatQuantity('lengthM', accuracyM).text}`;
  const pills: Record<GpsQuality, MapPillProps> = {
    searching: {label: 'Looking for GPS…', icon: SatelliteDish, iconColor: 'muted'},
    lost: {label: 'No GPS signal', icon: TriangleAlert, iconColor: 'danger'},
    poor: {label: `Weak GPS${accuracy}`, icon: TriangleAlert, iconColor: 'warning'},
    fair: {label: `GPS${accuracy}`, icon: SatelliteDish, iconColor: 'warning'},
    good: {label: `GPS${accuracy}`, icon: SatelliteDish, iconColor: 'ok'},
  };
  return <MapPill {...pills[quality]} />;
}
