import type {PickedFile} from '../../device/pickers';

export type RidesParams = {
  /** `isSummary` marks the visit that follows Stop. */
  RideDetail: {rideId: string; isSummary?: boolean};
  RideMap: {rideId: string};
  RideTrim: {rideId: string};
  RideForm: {rideId: string};
  GpxImport: {file: PickedFile};
};
