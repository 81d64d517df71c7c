import type {RideEventLabel} from '@roostline/core/records/rides';
import {joinDetails} from '@roostline/core/text/joinDetails';
import type {Formatter} from '@roostline/core/units/createFormatter';
import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import Construction from 'lucide-react-native/icons/construction';
import Fuel from 'lucide-react-native/icons/fuel';
import Mountain from 'lucide-react-native/icons/mountain';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type {NumberedEvent} from '../../../rides/rideFocus';

const LONG_STRETCH_M = 1000;

export const EVENT_LABEL_ICONS: Record<RideEventLabel, LucideIcon> = {
  fuel: Fuel,
  rest: Coffee,
  repair: Wrench,
  crash: TriangleAlert,
  photo: Camera,
  deadEnd: Ban,
  blocked: Construction,
  tooHard: Mountain,
  wrongTurn: Signpost,
};

/** `5 min 12 s` for a stop, or `480 m retraced` for a turnaround. */
export function formatEventHeadline(event: NumberedEvent, formatter: Formatter): string {
  const {kind, title, durationSec, retracedM} = event;
  if (kind === 'stop') {
    return durationSec === undefined ? title : formatter.formatDuration(durationSec);
  }
  if (retracedM === undefined) {
    return title;
  }
  return `${formatter.formatQuantity(retracedM < LONG_STRETCH_M ? 'lengthM' : 'distanceM', retracedM).text} retraced`;
}

/** `10:08 · at 3.9 km`. */
export function formatRidePosition(
  instant: number | string,
  distanceM: number | undefined,
  utcOffsetMin: number,
  {formatQuantity, formatTimeOfDay}: Formatter,
): string {
  return joinDetails(
    formatTimeOfDay(instant, utcOffsetMin),
    distanceM !== undefined && `at ${formatQuantity('distanceM', distanceM).text}`,
  );
}
