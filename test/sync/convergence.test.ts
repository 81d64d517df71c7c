import {RECORD_KINDS, getParentReferences} from '@roostline/core/records/kinds';
import fc from 'fast-check';
import {loadRoutePoints} from '../../src/sync/routeFiles';
import {loadTrack} from '../../src/sync/trackFiles';
import {setUpStack} from '../support/setUpStack';
import {stopTestPhones} from '../support/testPhone';
import {SyncSimulation, TRACK, getOwningParentId} from './SyncSimulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULES ?? 12);
const stack = setUpStack();

const ACTION_WEIGHTS = {
  createRecord: 3,
  editRecord: 8,
  deleteRecord: 2,
  toggleConnection: 3,
  loseResponse: 3,
  syncPhone: 3,
  restartPhone: 1,
  expireTokens: 1,
};

// A schedule concentrates on a few kinds, so that phones often edit the same record.
const arbitrarySchedule = fc
  .shuffledSubarray(RECORD_KINDS, {minLength: 1, maxLength: 4})
  .chain(kinds =>
    fc.array(
      fc.record({
        action: fc.oneof(
          ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
            arbitrary: fc.constant(action),
            weight,
          })),
        ),
        phoneIndex: fc.nat(2),
        kind: fc.constantFrom(...kinds, 'bikes'),
        index: fc.nat(2),
      }),
      {minLength: 25, maxLength: 40},
    ),
  );

/** Identifies a version, ignoring what the server sets: the stamp, route overview and links. */
function describeVersion(kind, record) {
  const ignoredFields = [
    'updatedAt',
    'overview',
    ...getParentReferences(kind).map(reference => reference.field),
  ];
  return JSON.stringify(
    Object.entries(record ?? {})
      .filter(([field, value]) => value !== undefined && !ignoredFields.includes(field))
      .sort(),
    (_key, value) => (value?.constructor?.name === 'Object' ? Object.entries(value).sort() : value),
  );
}

function expectIdenticalPhones(simulation, serverRecords) {
  const expected = Object.fromEntries(serverRecords.map(({id, record}) => [id, record]));
  for (const phone of simulation.phones) {
    const {tables, queue} = phone.getState().records;
    expect(queue).toEqual({});
    expect(Object.fromEntries(Object.values(tables).flatMap(table => [...table]))).toEqual(
      expected,
    );
  }
}

function expectOnlyDeletedRecordsMissing({edits, deletedIds}, serverRecords) {
  const undeletedEdits = edits.filter(
    ({kind, record}) =>
      !deletedIds.has(record.id) && !deletedIds.has(getOwningParentId(kind, record)),
  );
  expect(serverRecords.map(({id}) => id).sort()).toEqual(
    [...new Set(undeletedEdits.map(({record}) => record.id))].sort(),
  );
}

function expectNewestEditToWin({edits}, {kind, id, record}) {
  const recordEdits = edits.filter(edit => edit.record.id === id);
  const finalVersion = describeVersion(kind, record);
  expect(recordEdits.map(edit => describeVersion(kind, edit.record))).toContain(finalVersion);
  expect(recordEdits.map(edit => describeVersion(kind, edit.replacedRecord))).not.toContain(
    finalVersion,
  );
  for (const edit of recordEdits) {
    expect(Date.parse(record.updatedAt)).toBeGreaterThanOrEqual(
      Math.min(Date.parse(edit.record.updatedAt), edit.serverTime),
    );
  }
}

async function expectPointsOnEveryPhone({phones}, {kind, record}) {
  for (const {account} of phones) {
    if (kind === 'rides' && record.pointCount > 0) {
      expect(await loadTrack(account, record)).toEqual(TRACK);
    } else if (kind === 'routes') {
      expect(await loadRoutePoints(account, record)).toHaveLength(2);
    }
  }
}

async function runSchedule(steps) {
  const simulation = new SyncSimulation();
  stack.clock.offsetMs.setValue(0);
  await simulation.start(stack);
  for (const step of steps) {
    await simulation[step.action](simulation.phones[step.phoneIndex], step);
  }
  await simulation.settle();

  const serverRecords = await simulation.readServerRecords();
  expectIdenticalPhones(simulation, serverRecords);
  expectOnlyDeletedRecordsMissing(simulation, serverRecords);
  for (const serverRecord of serverRecords) {
    expectNewestEditToWin(simulation, serverRecord);
    await expectPointsOnEveryPhone(simulation, serverRecord);
  }
}

test(
  'three phones converge under random edits, faults and clock errors',
  () =>
    fc.assert(fc.asyncProperty(arbitrarySchedule, runSchedule).afterEach(stopTestPhones), {
      numRuns: SCHEDULE_COUNT,
      endOnFailure: true,
    }),
  SCHEDULE_COUNT * 20_000,
);
