import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {GeoPoint} from '@roostline/core/geo/point';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useMemo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {showToast} from '../../../components/feedback/toast';
import {MapPin} from '../../../components/map/MapPin';
import type {MapMarker} from '../../../device/mapView';
import {EVENT_LABEL_NAMES} from '../../../rides/eventLabels';
import {isWithinTrim} from '../../../rides/rideEvents';
import {useRecords} from '../../../store/hooks';
import {sizes} from '../../../theme';
import {selectVisiblePins} from '../shared/selectVisiblePins';
import type {Viewport} from '../shared/useMapCamera';

const deadEndPin = <MapPin icon={Undo2} backgroundColor="warning" />;

/** The rider's past turnarounds in view, as warnings of possible dead ends. */
export function useDeadEndMarkers(
  viewport: Viewport | undefined,
  onUsePoint: (point: GeoPoint) => void,
): MapMarker[] {
  const formatter = useFormatter();
  const events = useRecords('rideEvents');
  const rides = useRecords('rides');
  const newestTurnarounds = useMemo(() => {
    const ridesById = new Map(rides.map(ride => [ride.id, ride]));
    return events
      .filter(event => event.kind === 'turnaround')
      .filter(event => isWithinTrim(event, ridesById.get(event.rideId) ?? {}))
      .sort((a, b) => (a.at < b.at ? 1 : -1));
  }, [events, rides]);

  const visibleTurnarounds = useMemo(
    () => selectVisiblePins(newestTurnarounds, viewport),
    [newestTurnarounds, viewport],
  );

  return visibleTurnarounds.map(event => {
    const date = formatter.formatDate(toCalendarDate(Date.parse(event.at)));
    const reason = event.label ? EVENT_LABEL_NAMES[event.label] : 'Possible dead end';
    const label = `${reason}: you turned around here on ${date}.`;
    const action = {label: 'Go here', onPress: () => onUsePoint(event)};
    const onPress = (): void => showToast(label, {tone: 'warning', action});
    return {id: event.id, point: event, content: deadEndPin, size: sizes.target, label, onPress};
  });
}
