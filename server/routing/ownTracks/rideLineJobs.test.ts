import {setTimeout} from 'node:timers/promises';
import {signInRider} from '../../../dev/server/signInRider';
import {buildRide, buildTrackPoints} from '../../../test/support/builders';
import {setUpStack} from '../../../test/support/setUpStack';

const stack = setUpStack({hasTwoInstances: true});

test('an upload in several batches leads to one job, which stores the ride’s lines', async () => {
  const {runQuery} = stack.context.database;
  const rider = await signInRider(stack);
  const ride = await rider.putRecord('rides', buildRide());
  await rider.uploadPoints(ride.id, buildTrackPoints(6000));

  const jobs = await runQuery(
    "UPDATE pgboss.job SET start_after = now() WHERE name = 'derive-ride-lines' RETURNING id",
  );
  while ((await runQuery('SELECT 1 FROM ride_lines')).length === 0) {
    await setTimeout(100);
  }
  expect(jobs).toHaveLength(1);
  expect(await runQuery('SELECT ride_id AS id FROM ride_lines')).toEqual([{id: ride.id}]);
});
