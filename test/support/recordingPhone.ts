import {signInRider} from '../../dev/server/signInRider';
import {selectRecords} from '../../src/store/records/selectors';
import {readLocalTrack} from '../../src/sync/trackFiles';
import {startTestPhone} from './testPhone';

/** Lets the in-memory devices finish their pending work. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** A test phone for a new rider, with shorthands for driving its recorder. */
export async function startRecordingPhone(stack) {
  const rider = await signInRider(stack);
  const phone = await startTestPhone(stack, rider.email);
  const {gps, isForeground, freeBytes} = phone.simulator;

  function flushAfter(operation) {
    return async (...operationArguments) => {
      operation(...operationArguments);
      await flushPromises();
    };
  }

  Object.defineProperty(phone, 'recorder', {get: () => phone.account.recorder});
  return Object.assign(phone, {
    rider,
    getDraft: () => phone.recorder.ride.getSnapshot(),
    listRides: () => selectRecords(phone.getState(), 'rides'),
    readTrack: rideId => readLocalTrack(phone.account, rideId),
    startRide: flushAfter(options => phone.recorder.startRide(options)),
    pauseRide: flushAfter(() => phone.recorder.pauseRide()),
    resumeRide: flushAfter(() => phone.recorder.resumeRide()),
    emitFixes: flushAfter(gps.emitFixes),
    setPermission: flushAfter(gps.permission.setValue),
    setForeground: flushAfter(isForeground.setValue),
    setDiskFull: isFull => freeBytes.setValue(isFull ? 0 : 1e9),
  });
}
