export interface GeoPoint {
  lat: number;
  lon: number;
}

/** `ele` is metres above sea level; undefined means unknown, never zero. */
export interface RoutePoint extends GeoPoint {
  ele?: number;
}

/** One GPS fix. A value that the receiver did not report is undefined. */
export interface Fix extends RoutePoint {
  /** Epoch milliseconds, an integer. */
  t: number;
  speedMps?: number;
  accuracyM?: number;
}

/** A recorded fix. `segment` starts at 0 and increments after each pause or interruption. */
export interface TrackPoint extends Fix {
  segment: number;
}
