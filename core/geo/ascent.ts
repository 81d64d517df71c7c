export interface AscentCounter {
  /** A rise or dip smaller than `deadBandM` is noise. */
  addElevation(elevationM: number, deadBandM: number): void;
  /** Undefined until an elevation has been added. */
  getAscentM(): number | undefined;
}

/** Sums each climb from trough to peak. */
export function createAscentCounter(): AscentCounter {
  let ascentM: number | undefined;
  let extremeM: number | undefined;
  let isClimbing = false;

  return {
    addElevation(elevationM, deadBandM) {
      ascentM ??= 0;
      extremeM ??= elevationM;
      const riseM = elevationM - extremeM;
      if (isClimbing ? riseM > 0 : riseM >= deadBandM) {
        ascentM += riseM;
        extremeM = elevationM;
        isClimbing = true;
      } else if (isClimbing ? riseM <= -deadBandM : riseM < 0) {
        extremeM = elevationM;
        isClimbing = false;
      }
    },
    getAscentM: () => ascentM,
  };
}
