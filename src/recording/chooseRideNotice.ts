import type {Fix} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import type {LocationPermission} from '../device/location';
import type {RideProgress} from './createLiveRide';
import {isAccurateFix} from './gpsQuality';

/** Beyond this distance, the rider has set off. */
const DEPARTURE_DISTANCE_M = 100;

export type RideNoticeKind =
  | 'storageFull'
  | 'movedWhilePaused'
  | 'permissionExpired'
  | 'location'
  | 'backgroundFailed'
  | 'battery';

export interface RideConditions {
  isStorageFailing: boolean;
  hasBackgroundFailed: boolean;
  hasOpenedBatterySettings: boolean;
  isPaused: boolean;
  isLocationOff: boolean;
  permission: LocationPermission;
  position: Fix | undefined;
  progress: RideProgress;
}

function hasLeftTrack({position, progress: {lastPoint}}: RideConditions): boolean {
  if (!position || !lastPoint || !isAccurateFix(position)) {
    return false;
  }
  return estimateDistanceM(position, lastPoint) > DEPARTURE_DISTANCE_M;
}

/** Returns the most urgent risk to the recording, if there is one. */
export function chooseRideNotice(conditions: RideConditions): RideNoticeKind | undefined {
  if (conditions.isStorageFailing) {
    return 'storageFull';
  }
  if (conditions.isPaused && hasLeftTrack(conditions)) {
    return 'movedWhilePaused';
  }
  if (conditions.permission === 'undetermined') {
    return 'permissionExpired';
  }
  if (conditions.permission !== 'always' || conditions.isLocationOff) {
    return 'location';
  }
  if (conditions.hasBackgroundFailed) {
    return 'backgroundFailed';
  }
  const hasDeparted = conditions.progress.totals.distanceM > DEPARTURE_DISTANCE_M;
  return conditions.hasOpenedBatterySettings || hasDeparted ? undefined : 'battery';
}
