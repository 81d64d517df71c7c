import {measureChordM} from '../../geo/vector';
import type {SmoothedFix} from './smoothPositions';

const CHECK_DISTANCE_M = 40;
const MAX_DISTANCE_RATIO = 1.4;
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
  /** Returns whether the receiver's speeds added up to the last stretch that was covered. */
  checkLeg(from: SmoothedFix, to: SmoothedFix): boolean;
}

/** Detects a speed field that is stuck or in another unit, which single readings do not show. */
export function createReceiverCheck(): ReceiverCheck {
  let isTrusted = false;
  let stretchStart: SmoothedFix | undefined;
  let receiverDistanceM = 0;

  return {
    checkLeg(from, to) {
      stretchStart ??= from;
      receiverDistanceM +=
        (((from.receiverSpeedMps ?? 0) + (to.receiverSpeedMps ?? 0)) / 2) *
        ((to.t - from.t) / 1000);
      const displacementM = measureChordM(stretchStart, to);
      if (displacementM >= CHECK_DISTANCE_M) {
        isTrusted =
          receiverDistanceM >= displacementM / MAX_DISTANCE_RATIO &&
          receiverDistanceM <= (to.lineLengthM - stretchStart.lineLengthM) * MAX_DISTANCE_RATIO;
        stretchStart = to;
        receiverDistanceM = 0;
      }
      return isTrusted;
    },
  };
}
