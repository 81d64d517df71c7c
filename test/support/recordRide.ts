import {getTrailPoints} from '../../dev/practiceArea/trails';
import {simulateRide} from '../../dev/rides/simulateRide';
import {expect} from './browserTest';

/** The first `durationSec` of a ride around the practice area's ridge loop. */
export function simulateRidgeFixes(durationSec, halts = []) {
  const plan = {path: getTrailPoints('ridgeLoop'), style: 'trail', seed: 7, startT: 0, halts};
  return simulateRide(plan).points.slice(0, durationSec);
}

export async function startRecording(phone) {
  await phone.openTab('Map');
  await phone.pressButton('Record');
  await expect(phone.getButton('Pause')).toBeVisible();
}

export async function finishRecording(phone) {
  await phone.pressButton('Stop');
  await phone.pressDialogButton('Finish ride');
}
