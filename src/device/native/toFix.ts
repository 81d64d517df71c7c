import type {GeolocationResponse} from '@react-native-community/geolocation';
import type {Fix} from '@roostline/core/geo/point';

/**
 * Converts the platforms' "unknown" sentinels: Android reports 0, and iOS a negative speed or
 * accuracy.
 */
export function toFix({coords, timestamp}: GeolocationResponse, platform: string): Fix | undefined {
  if (coords.accuracy <= 0) {
    return undefined;
  }
  const speed = coords.speed ?? -1;
  const altitude = coords.altitude ?? 0;
  // Android's 0 is also a true standstill, so it is kept; the analyser checks it against the
  // positions.
  const hasSpeed = speed >= 0;
  const hasAltitude = platform === 'ios' ? (coords.altitudeAccuracy ?? -1) > 0 : altitude !== 0;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    ele: hasAltitude ? altitude : undefined,
    speedMps: hasSpeed ? speed : undefined,
    accuracyM: coords.accuracy,
  };
}
