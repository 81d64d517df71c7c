import {toFix} from './toFix';

function buildPosition(overrides) {
  return {
    timestamp: 1000.6,
    coords: {
      latitude: 47,
      longitude: 11,
      altitude: 800,
      altitudeAccuracy: 3,
      accuracy: 4,
      speed: 9,
      ...overrides,
    },
  };
}

test('converts a complete position and rounds its timestamp', () => {
  expect(toFix(buildPosition({}), 'ios')).toEqual({
    t: 1001,
    lat: 47,
    lon: 11,
    ele: 800,
    speedMps: 9,
    accuracyM: 4,
  });
});

test.each([0, -1])('drops a position with accuracy %d', accuracy => {
  expect(toFix(buildPosition({accuracy}), 'android')).toBeUndefined();
});

test('reads negative iOS values as unknown', () => {
  expect(toFix(buildPosition({speed: -1, altitudeAccuracy: -1}), 'ios')).toMatchObject({
    speedMps: undefined,
    ele: undefined,
  });
});

test('reads an Android altitude of 0 as unknown', () => {
  expect(
    toFix(buildPosition({altitude: 0, altitudeAccuracy: undefined}), 'android').ele,
  ).toBeUndefined();
});
