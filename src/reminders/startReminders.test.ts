import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {signInRider} from '../../dev/server/signInRider';
import {buildReading} from '../../test/support/builders';
import {buildService, putBikeWithPlans} from '../../test/support/garageRecords';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {updateSettings} from '../account/settings';
import {logReading, voidReading} from '../garage/readings';
import {selectHourLedger} from '../garage/selectors';
import {deleteRecord, saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import {selectInbox, selectUnreadReminders} from './selectors';

const stack = setUpStack();
const THIRTY_DAY_PLAN = {task: 'Brake fluid', intervalHours: undefined, intervalDays: 30};

async function startGarage(records) {
  const rider = await signInRider(stack);
  const {bikeId, planIds} = await putBikeWithPlans(rider, records);
  const phone = await startTestPhone(stack, rider.email);
  const {notifications, clock, isForeground} = phone.simulator;
  const waitForGateway = () => new Promise(resolve => setImmediate(resolve));
  return {
    rider,
    phone,
    bikeId,
    planIds,
    logHours: hours => phone.dispatch(logReading({bikeId, hours})),
    editRecord: (kind, id, changes) =>
      phone.dispatch(saveRecord(kind, {...selectRecord(phone.getState(), kind, id), ...changes})),
    async advanceDays(dayCount) {
      await waitForGateway();
      isForeground.setValue(false);
      clock.advanceBy(dayCount * MS_PER_DAY);
      isForeground.setValue(true);
    },
    async listDeliveredTitles() {
      await waitForGateway();
      return notifications.delivered.getSnapshot().map(notification => notification.title);
    },
  };
}

describe('reminders by hours', () => {
  test('a plan is announced once as due soon and once as overdue, across a restart and a sync', async () => {
    const {phone, logHours, listDeliveredTitles} = await startGarage();
    logHours(13.6);
    await phone.account.flushStore();
    await phone.killAndRestart();
    await phone.syncNow();
    [13.7, 15.1, 16].forEach(logHours);
    expect(await listDeliveredTitles()).toEqual(['Oil change: due soon', 'Oil change: overdue']);
  });

  test('a service re-arms the plan', async () => {
    const {phone, bikeId, planIds, logHours, listDeliveredTitles} = await startGarage();
    logHours(16);
    phone.dispatch(saveRecord('serviceRecords', buildService(bikeId, {planIds, hours: 16})));
    logHours(30);
    expect(await listDeliveredTitles()).toEqual(['Oil change: overdue', 'Oil change: due soon']);
  });

  test('a longer interval re-arms the plan', async () => {
    const {planIds, logHours, editRecord, listDeliveredTitles} = await startGarage();
    logHours(14);
    editRecord('servicePlans', planIds[0], {intervalHours: 20});
    logHours(19);
    expect(await listDeliveredTitles()).toEqual(['Oil change: due soon', 'Oil change: due soon']);
  });

  test('undoing a mistyped reading withdraws its reminder, and the real one still comes', async () => {
    const {phone, bikeId, logHours, listDeliveredTitles} = await startGarage({
      bike: {startingHours: 12},
    });
    phone.dispatch(voidReading(logHours(103)));
    expect(selectHourLedger(phone.getState(), bikeId).currentHours).toBe(12);
    expect(selectUnreadReminders(phone.getState())).toEqual([]);
    logHours(26);
    expect((await listDeliveredTitles()).at(-1)).toBe('Oil change: due soon');
  });

  test('plans that fall due together make one reminder', async () => {
    const {logHours, listDeliveredTitles} = await startGarage({
      plans: [{}, {task: 'Oil filter'}, {task: 'Fork service', intervalHours: 20}],
    });
    logHours(19);
    expect(await listDeliveredTitles()).toEqual(['2 overdue, 1 due soon']);
  });

  test('a reading from another phone is announced', async () => {
    const {rider, phone, bikeId, listDeliveredTitles} = await startGarage();
    await rider.putRecord('hourReadings', buildReading(bikeId, {hours: 14}));
    await phone.syncNow();
    expect(await listDeliveredTitles()).toEqual(['Oil change: due soon']);
  });

  test('the first sync announces nothing', async () => {
    const {phone, listDeliveredTitles} = await startGarage({
      bike: {startingHours: 20},
      plans: [{baselineHours: 0}],
    });
    expect(await listDeliveredTitles()).toEqual([]);
    expect(selectInbox(phone.getState())).toEqual([]);
  });

  test('with notifications off, only the inbox gets the reminder', async () => {
    const {phone, logHours, listDeliveredTitles} = await startGarage();
    updateSettings(phone.account, {notificationsEnabled: false});
    logHours(14);
    expect(await listDeliveredTitles()).toEqual([]);
    expect(phone.account.reminders.bannerIds.getSnapshot()).toEqual([]);
    expect(selectInbox(phone.getState())).toHaveLength(1);
  });
});

describe('reminders by date', () => {
  test('each date is announced once', async () => {
    const {phone, advanceDays, listDeliveredTitles} = await startGarage({plans: [THIRTY_DAY_PLAN]});
    for (let day = 1; day <= 35; day += 1) {
      await advanceDays(1);
    }
    expect(await listDeliveredTitles()).toEqual(['Brake fluid: due soon', 'Brake fluid: overdue']);
    expect(selectInbox(phone.getState())).toHaveLength(2);
  });

  test('a grouped notification fires while the app is closed and is not repeated at launch', async () => {
    const {phone, advanceDays, listDeliveredTitles} = await startGarage({
      plans: [THIRTY_DAY_PLAN, {...THIRTY_DAY_PLAN, task: 'Coolant'}],
    });
    await phone.account.flushStore();
    await phone.killAndRestart(async () => {
      await advanceDays(18);
      expect(await listDeliveredTitles()).toEqual(['2 jobs due soon']);
    });
    expect(await listDeliveredTitles()).toEqual(['2 jobs due soon']);
    expect(selectInbox(phone.getState())).toMatchObject([
      {body: 'KTM 300 EXC: Brake fluid and Coolant'},
    ]);
  });

  test.each([
    ['deleting the bike', ({phone, bikeId}) => phone.dispatch(deleteRecord('bikes', bikeId))],
    [
      'archiving the bike',
      ({editRecord, bikeId}) => editRecord('bikes', bikeId, {archivedAt: new Date().toISOString()}),
    ],
    [
      'turning notifications off',
      ({phone}) => updateSettings(phone.account, {notificationsEnabled: false}),
    ],
    ['signing out', ({phone}) => phone.session.signOut()],
  ])('%s cancels a reminder that is due tomorrow', async (_name, applyChange) => {
    const garage = await startGarage({plans: [{...THIRTY_DAY_PLAN, intervalDays: 15}]});
    await applyChange(garage);
    await garage.advanceDays(20);
    expect(await garage.listDeliveredTitles()).toEqual([]);
  });
});
