import {finishRecording, startRecording} from './recordRide';
import {waitForTrack} from './rideScreens';

/**
 * Records `points` through the Recording screen, pausing between segments, and waits for the
 * summary.
 */
export async function recordPoints(phone, points) {
  await startRecording(phone);
  for (const segment of new Set(points.map(point => point.segment))) {
    const firstIndex = points.findIndex(point => point.segment === segment);
    if (firstIndex > 0) {
      await phone.pressButton('Pause');
      await phone.advanceClock(points[firstIndex].t - points[firstIndex - 1].t);
      await phone.pressButton('Resume');
    }
    await phone.emitFixes(points.filter(point => point.segment === segment));
  }
  await finishRecording(phone);
  await waitForTrack(phone);
}
