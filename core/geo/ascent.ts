export interface AscentCounter {
  addElevation(elevationM: number): void;
  /** Forgets the last elevation, so that the change up to the next one is not counted. */
  breakLine(): void;
  /** Undefined until an elevation has been added. */
  getAscentM(): number | undefined;
}

/** Sums each climb from trough to peak. A rise or dip smaller than `deadBandM` is noise. */
export function createAscentCounter(deadBandM: number): AscentCounter {
  let ascentM: number | undefined;
  let extremeM: number | undefined;
  let isClimbing = false;

  return {
    addElevation(elevationM) {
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
    breakLine() {
      extremeM = undefined;
      isClimbing = false;
    },
    getAscentM: () => ascentM,
  };
}
