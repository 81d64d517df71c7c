export type RidesParams = {
  /** `isSummary` marks the visit that follows Stop. */
  RideDetail: {rideId: string; isSummary?: boolean};
};
