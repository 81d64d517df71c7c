import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {listRideEvents, listStoredEvents} from './rideEvents';

const rideId = randomUUID();
const START_T = Date.parse('2026-05-09T08:00:00Z');

function buildStop(startSec, durationSec) {
  return {t: START_T + startSec * 1000, durationSec, distanceM: startSec * 8, lat: 47, lon: 11};
}

function listStops(stops, records = []) {
  return listRideEvents(rideId, {stops, turnarounds: []}, records);
}

function buildRecord(startSec, durationSec, label) {
  return {...listStops([buildStop(startSec, durationSec)])[0], label};
}

test('a stop that a new analysis moves keeps its id and label', () => {
  const record = buildRecord(600, 120, 'fuel');
  expect(listStops([buildStop(607, 118)], [record])).toMatchObject([
    {id: record.id, label: 'fuel', durationSec: 118},
  ]);
});

test('a turnaround that a new analysis moves keeps its label', () => {
  const buildAnalysis = sec => ({
    stops: [],
    turnarounds: [{...buildStop(sec, 90), retracedM: 300}],
  });
  const [record] = listRideEvents(rideId, buildAnalysis(600), []);
  expect(listRideEvents(rideId, buildAnalysis(612), [{...record, label: 'blocked'}])).toMatchObject(
    [{label: 'blocked'}],
  );
});

test('two stops that merge keep the label of the labelled one', () => {
  const records = [buildRecord(600, 400), buildRecord(1010, 70, 'repair')];
  expect(listStops([buildStop(600, 480)], records)).toMatchObject([{label: 'repair'}]);
});

test('a label does not move to the neighbour of a trimmed stop', () => {
  const records = [buildRecord(600, 100), buildRecord(710, 100, 'crash')];
  expect(listStops([buildStop(600, 100)], records)).toMatchObject([{label: undefined}]);
});

test('a stop does not pass its label to a turnaround at the same time', () => {
  const analysis = {stops: [], turnarounds: [{...buildStop(600, 90), retracedM: 300}]};
  expect(listRideEvents(rideId, analysis, [buildRecord(600, 90, 'rest')])).toMatchObject([
    {label: undefined},
  ]);
});

function toInstant(sec) {
  return new Date(START_T + sec * 1000).toISOString();
}

test('with no track, the stops at the edges of a trim are left out', () => {
  const records = [
    buildRecord(100, 100, 'fuel'),
    buildRecord(600, 100, 'crash'),
    buildRecord(900, 100, 'rest'),
  ];
  expect(
    listStoredEvents(records, {trimStartAt: toInstant(200), trimEndAt: toInstant(900)}),
  ).toMatchObject([{label: 'crash'}]);
});

test('with no track, a trimmed start leaves the distance of a stop unknown', () => {
  expect(listStoredEvents([buildRecord(600, 100)], {trimStartAt: toInstant(200)})).toMatchObject([
    {distanceM: undefined},
  ]);
});

test('every stop within any trim keeps its note', () => {
  const arbitraryStops = fc
    .array(fc.tuple(fc.integer({min: 1, max: 90}), fc.integer({min: 60, max: 300})))
    .map(spans => {
      let endSec = 0;
      return spans.map(([ridingSec, durationSec]) => {
        endSec += ridingSec + durationSec;
        return buildStop(endSec - durationSec, durationSec);
      });
    });
  fc.assert(
    fc.property(arbitraryStops, fc.nat(10), fc.nat(10), (stops, start, end) => {
      const records = listStops(stops).map((event, index) => ({...event, note: `Note ${index}`}));
      expect(listStops(stops.slice(start, end), records)).toEqual(records.slice(start, end));
    }),
  );
});
