import {getBikeName} from '@roostline/core/garage/bikeName';
import type {RecordKind, RecordOf} from '@roostline/core/records/kinds';
import {formatDate} from '@roostline/core/units/formatTime';
import {joinDetails} from '@roostline/core/text/joinDetails';
import {getRideTitle} from '../rides/rideTime';
import {selectRecord} from '../store/records/selectors';
import type {QueueEntry} from '../store/records/state';
import type {RootState} from '../store/rootReducer';

interface KindText<Kind extends RecordKind> {
  noun: string;
  getName?: (record: RecordOf<Kind>) => string | undefined;
}

const KIND_TEXTS: {[Kind in RecordKind]: KindText<Kind>} = {
  settings: {noun: 'Your profile'},
  healthNotes: {noun: 'Emergency details'},
  racePapers: {noun: 'Race sign-on'},
  checklists: {noun: 'Pre-ride checklist'},
  carts: {noun: 'Your cart'},
  bikes: {noun: 'Bike', getName: getBikeName},
  hourReadings: {noun: 'Hour reading'},
  servicePlans: {noun: 'Service plan', getName: plan => plan.task},
  serviceRecords: {noun: 'Service', getName: service => formatDate(service.date)},
  tireSetups: {noun: 'Fitted tire', getName: tire => tire.tireName},
  bikeSpecs: {noun: 'Bike details'},
  bikeSetups: {noun: 'Setup', getName: setup => setup.name},
  routes: {noun: 'Route', getName: route => route.name},
  rides: {noun: 'Ride', getName: getRideTitle},
  rideEvents: {noun: 'Stop or turnaround'},
};

function getRecordTitle<Kind extends RecordKind>(state: RootState, kind: Kind, id: string): string {
  const {noun, getName} = KIND_TEXTS[kind];
  const record = selectRecord(state, kind, id);
  const name = record && getName?.(record);
  return name ? `${noun}: ${name}` : noun;
}

function getParentName(state: RootState, {kind, id}: QueueEntry): string | undefined {
  const {bikeId, rideId} = (selectRecord(state, kind, id) ?? {}) as {
    bikeId?: string;
    rideId?: string;
  };
  const bike = selectRecord(state, 'bikes', bikeId);
  const ride = selectRecord(state, 'rides', rideId);
  return bike ? getBikeName(bike) : ride && getRideTitle(ride);
}

function describeChange({kind, operation, isNew}: QueueEntry): string {
  if (operation === 'upload') {
    return kind === 'rides' ? 'Track to upload' : 'Photos to upload';
  }
  if (operation === 'delete') {
    return 'Deleted';
  }
  return isNew ? 'Added' : 'Changed';
}

/** Names a queue entry in the rider's words. */
export function describeEntry(
  state: RootState,
  entry: QueueEntry,
): {title: string; detail: string} {
  return {
    title: getRecordTitle(state, entry.kind, entry.id),
    detail: joinDetails(describeChange(entry), getParentName(state, entry)),
  };
}

export function describeDiscardEffect({kind, operation, isNew}: QueueEntry): string {
  if (operation === 'upload') {
    return `The ${kind === 'rides' ? 'track' : 'photos'} will stay on this phone only, and be lost when you sign out.`;
  }
  if (operation === 'delete') {
    return 'What you deleted will come back.';
  }
  return isNew
    ? 'This exists only on this phone, so it will be gone for good.'
    : 'This will go back to how it was when it last synced.';
}
