import {measureChordM} from '../../geo/vector';
import type {SmoothedFix} from './smoothPositions';

const MAX_CHECKED_INTERVAL_MS = 5000;
const STRETCH_LENGTH_M = 40;
// Each stretch keeps this share of the earlier ones, so the check covers about the last 400 m.
const STRETCH_RETENTION = 0.9;
const DISTANCE_TOLERANCE_M = 8;

const SPEED_TOLERANCE_MPS = 4;
const SPEED_TOLERANCE_RATIO = 0.1;

/** Whether one reading agrees with the speed derived from the positions around it. */
export function isPlausibleReading(receiverSpeedMps: number, positionSpeedMps: number): boolean {
  return (
    Math.abs(receiverSpeedMps - positionSpeedMps) <=
    SPEED_TOLERANCE_MPS + SPEED_TOLERANCE_RATIO * positionSpeedMps
  );
}

export interface ReceiverCheck {
  /** Returns the share by which the receiver's speeds miss the distance recently covered. */
  checkLeg(from: SmoothedFix, to: SmoothedFix): number;
}

/** Detects a speed field that is stuck or in another unit, which single readings do not show. */
export function createReceiverCheck(): ReceiverCheck {
  let errorRatio = Infinity;
  let stretchStart: SmoothedFix | undefined;
  let stretchReceiverM = 0;
  let receiverSumM = 0;
  // The true distance lies between these: chords cut corners, and drift lengthens the line.
  let chordSumM = 0;
  let lineSumM = 0;

  return {
    checkLeg(from, to) {
      if (
        from.receiverSpeedMps === undefined ||
        to.receiverSpeedMps === undefined ||
        to.t - from.t > MAX_CHECKED_INTERVAL_MS
      ) {
        stretchStart = undefined;
        return errorRatio;
      }
      if (!stretchStart) {
        stretchStart = from;
        stretchReceiverM = 0;
      }
      stretchReceiverM +=
        ((from.receiverSpeedMps + to.receiverSpeedMps) / 2) * ((to.t - from.t) / 1000);
      const displacementM = measureChordM(stretchStart, to);
      if (displacementM >= STRETCH_LENGTH_M) {
        receiverSumM += stretchReceiverM;
        chordSumM += displacementM;
        lineSumM += to.lineLengthM - stretchStart.lineLengthM;
        const errorM = Math.max(chordSumM - receiverSumM, receiverSumM - lineSumM);
        errorRatio = Math.max(0, errorM - DISTANCE_TOLERANCE_M) / chordSumM;
        stretchStart = undefined;
        receiverSumM *= STRETCH_RETENTION;
        chordSumM *= STRETCH_RETENTION;
        lineSumM *= STRETCH_RETENTION;
      }
      return errorRatio;
    },
  };
}
