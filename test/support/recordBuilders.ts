import {randomUUID} from 'node:crypto';
import {RECORD_KINDS, getParentReferences} from '@roostline/core/records/kinds';
import {buildBike, buildReading, buildRide, buildRoute} from './builders';

/** For every kind, valid fields in which the integer `version` is recognisable. */
const FIELD_BUILDERS = {
  settings: version => ({
    displayName: `v${version}`,
    units: 'metric',
    currency: 'EUR',
    notificationsEnabled: true,
  }),
  healthNotes: version => ({allergies: `v${version}`}),
  racePapers: version => ({club: `v${version}`, licenceExpiry: '2027-03-08'}),
  checklists: version => ({
    items: [{id: '00000000-0000-4000-8000-000000000001', text: `v${version}`}],
  }),
  carts: version => ({items: [{sku: `v${version}`, qty: 1, price: 19.99}], currency: 'EUR'}),
  bikes: version => buildBike({model: `v${version}`}),
  hourReadings: version => buildReading(undefined, {hours: version / 10}),
  servicePlans: version => ({task: `v${version}`, intervalHours: 15}),
  serviceRecords: version => ({
    date: '2026-03-08',
    hours: 1.1,
    planIds: [],
    parts: [{name: 'Oil', qty: 1}],
    cost: 572.69,
    currency: 'EUR',
    notes: `v${version}`,
    photoUrls: [],
  }),
  tireSetups: version => ({
    position: 'rear',
    tireModelId: `v${version}`,
    fittedAt: '2026-03-08',
    fittedHours: 0,
  }),
  bikeSpecs: version => ({plate: `v${version}`}),
  bikeSetups: version => ({name: `v${version}`}),
  routes: version => buildRoute({name: `v${version}`}),
  rides: version => buildRide({name: `v${version}`}),
  rideEvents: version => ({
    kind: 'stop',
    at: '2026-05-09T08:10:00.000Z',
    lat: 47.1234567,
    lon: 11.7654321,
    durationSec: version,
  }),
};

/** Builds a draft of `kind`, linked to the parent that `findParentId(parentKind)` returns. */
export function buildRecord(kind, version, findParentId) {
  const links = getParentReferences(kind).map(reference => [
    reference.field,
    findParentId(reference.kind),
  ]);
  return {...FIELD_BUILDERS[kind](version), ...Object.fromEntries(links), id: randomUUID()};
}

/** Stores one record of every kind, all linked, and returns the drafts by kind. */
export async function putOneOfEachKind(rider) {
  const drafts = {};
  for (const kind of RECORD_KINDS) {
    drafts[kind] = buildRecord(kind, 1, parentKind => drafts[parentKind].id);
    await rider.putRecord(kind, drafts[kind]);
  }
  return drafts;
}
