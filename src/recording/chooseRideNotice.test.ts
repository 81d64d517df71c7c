import {buildPoint} from '../../test/support/routeFixtures';
import {chooseRideNotice} from './chooseRideNotice';

const lastPoint = buildPoint(0, 0);
const AT_START = {progress: {lastPoint, totals: {distanceM: 0}}};
const RIDING = {
  permission: 'always',
  position: lastPoint,
  progress: {lastPoint, totals: {distanceM: 5000}},
};
const PAUSED_FAR_AWAY = {isPaused: true, position: buildPoint(150, 0)};

test.each([
  ['riding normally', {}, undefined],
  ['riding off while paused', PAUSED_FAR_AWAY, 'movedWhilePaused'],
  [
    'walking around the bike while paused',
    {isPaused: true, position: buildPoint(40, 0)},
    undefined,
  ],
  [
    'an inaccurate fix while paused',
    {isPaused: true, position: {...buildPoint(150, 0), accuracyM: 200}},
    undefined,
  ],
  [
    'a full disk, whatever else applies',
    {...PAUSED_FAR_AWAY, isStorageFailing: true},
    'storageFull',
  ],
  [
    'a permission revoked after a refused service',
    {permission: 'denied', hasBackgroundFailed: true},
    'location',
  ],
  ['the location switch being off', {isLocationOff: true}, 'location'],
  ['an expired one-time permission', {permission: 'undetermined'}, 'permissionExpired'],
  ['the start of a ride', AT_START, 'battery'],
  [
    'a start after opening the battery settings',
    {...AT_START, hasOpenedBatterySettings: true},
    undefined,
  ],
])('chooses the notice for %s', (_, conditions, expected) => {
  expect(chooseRideNotice({...RIDING, ...conditions})).toBe(expected);
});
