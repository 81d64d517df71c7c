export const KPH_PER_MPS = 3.6;

/** A fix with a larger accuracy radius is dropped. */
export const MAX_ACCURACY_M = 30;
export const MIN_MOVING_SPEED_MPS = 1.5 / KPH_PER_MPS;
/** A longer interval between two fixes of one segment is a gap. */
export const MAX_FIX_INTERVAL_SEC = 30;
/** Position drift under tree cover stays below this speed. */
export const MAX_DRIFT_SPEED_MPS = 1.5;
