import {MS_PER_DAY, MS_PER_HOUR} from '@roostline/core/calendar/durations';
import {getParentReferences} from '@roostline/core/records/kinds';
import {signInRider} from '../../dev/server/signInRider';
import {deleteRecord, saveRecord} from '../../src/store/records/edits';
import {selectRecord, selectRecords} from '../../src/store/records/selectors';
import {writeRoutePoints} from '../../src/sync/routeFiles';
import {writeTrack} from '../../src/sync/trackFiles';
import {buildTrackPoints} from '../support/builders';
import {buildRecord, putOneOfEachKind} from '../support/recordBuilders';
import {startTestPhone} from '../support/testPhone';

export const TRACK = buildTrackPoints(5);
const CLOCK_OFFSETS_MS = [0, MS_PER_DAY, -MS_PER_DAY];
const ACCESS_TOKEN_EXPIRY_MS = 2 * MS_PER_HOUR;

function pickRecord(phone, kind, index) {
  const records = selectRecords(phone.getState(), kind);
  return records[index % records.length];
}

export function getOwningParentId(kind, record) {
  return record[
    getParentReferences(kind).find(reference => reference.onDelete === 'cascade')?.field
  ];
}

/** Three phones of one rider, two with clocks a day off, and a log of what was done on them. */
export class SyncSimulation {
  /** Each entry is `{kind, record, replacedRecord, serverTime}`. */
  edits = [];
  deletedIds = new Set();

  async start(stack) {
    this.stack = stack;
    this.rider = await signInRider(stack);
    await putOneOfEachKind(this.rider);
    this.edits = (await this.readServerRecords()).map(({kind, record}) => ({
      kind,
      record,
      serverTime: stack.clock.now(),
    }));
    this.phones = [];
    for (const offsetMs of CLOCK_OFFSETS_MS) {
      const phone = await startTestPhone(stack, this.rider.email);
      phone.simulator.clock.advanceBy(offsetMs);
      this.phones.push(phone);
    }
  }

  async readServerRecords() {
    return (await this.rider.http.get('/changes')).data.changes.filter(change => change.record);
  }

  async saveDraft(phone, kind, {points, ...draft}) {
    if (points) {
      await writeRoutePoints(phone.account, draft, points);
    }
    const replacedRecord = selectRecord(phone.getState(), kind, draft.id);
    phone.dispatch(saveRecord(kind, draft));
    this.edits.push({
      kind,
      record: selectRecord(phone.getState(), kind, draft.id),
      replacedRecord,
      serverTime: this.stack.clock.now(),
    });
    await phone.account.flushStore();
  }

  async createRecord(phone, {kind, index}) {
    const draft = buildRecord(
      kind,
      this.edits.length,
      parentKind => pickRecord(phone, parentKind, index)?.id,
    );
    if (
      getParentReferences(kind).some(({field, onDelete}) => onDelete === 'cascade' && !draft[field])
    ) {
      return;
    }
    if (kind === 'rides') {
      await writeTrack(phone.account, draft.id, TRACK);
    }
    await this.saveDraft(phone, kind, {...draft, pointCount: TRACK.length});
  }

  async editRecord(phone, {kind, index}) {
    const record = pickRecord(phone, kind, index);
    if (record) {
      const draft = buildRecord(
        kind,
        this.edits.length,
        parentKind => getOwningParentId(kind, record) ?? pickRecord(phone, parentKind, index)?.id,
      );
      await this.saveDraft(phone, kind, {...draft, id: record.id, pointCount: record.pointCount});
    }
  }

  async deleteRecord(phone, {kind, index}) {
    const record = pickRecord(phone, kind, index);
    if (record) {
      phone.dispatch(deleteRecord(kind, record.id));
      this.deletedIds.add(record.id);
      await phone.account.flushStore();
    }
  }

  toggleConnection({simulator: {isOnline}}) {
    isOnline.setValue(!isOnline.getSnapshot());
  }

  /** Loses the response to the request after the next `index`. */
  loseResponse(phone, {index}) {
    const lostRequestIndex = phone.proxy.requests.length + index;
    phone.proxy.chooseFault = () =>
      phone.proxy.requests.length === lostRequestIndex ? 'dropResponse' : undefined;
  }

  syncPhone(phone) {
    return phone.syncNow();
  }

  restartPhone(phone) {
    return phone.killAndRestart();
  }

  expireTokens() {
    [this.stack.clock, ...this.phones.map(phone => phone.simulator.clock)].forEach(clock =>
      clock.advanceBy(ACCESS_TOKEN_EXPIRY_MS),
    );
  }

  /** Ends all faults and syncs twice: once for every phone to push, and once to pull. */
  async settle() {
    for (const phone of [...this.phones, ...this.phones]) {
      phone.proxy.chooseFault = () => undefined;
      phone.simulator.isOnline.setValue(true);
      await phone.syncNow();
    }
    this.rider = await signInRider(this.stack, this.rider.email);
  }
}
