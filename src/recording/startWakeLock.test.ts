import {startRecordingPhone} from '../../test/support/recordingPhone';
import {setUpStack} from '../../test/support/setUpStack';

const stack = setUpStack();

async function startRideWith(permission) {
  const phone = await startRecordingPhone(stack);
  await phone.setPermission(permission);
  await phone.startRide();
  return phone;
}

test('a "while using" ride keeps the screen on after the Recording screen closes', async () => {
  const phone = await startRideWith('whileUsing');
  const releaseWakeLock = phone.recorder.wakeLock.acquire();
  releaseWakeLock();
  expect(phone.simulator.isKeptAwake.getSnapshot()).toBe(true);
});

test('pausing a "while using" ride lets the screen turn off', async () => {
  const phone = await startRideWith('whileUsing');
  await phone.pauseRide();
  expect(phone.simulator.isKeptAwake.getSnapshot()).toBe(false);
});

test('a ride that records in the background lets the screen turn off', async () => {
  const phone = await startRideWith('always');
  expect(phone.simulator.isKeptAwake.getSnapshot()).toBe(false);
});
