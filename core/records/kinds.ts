import type {z} from 'zod';
import {bikeSchema, hourReadingSchema, servicePlanSchema, serviceRecordSchema} from './garage';
import {cartSchema, tireSetupSchema} from './parts';
import {
  bikeSetupSchema,
  bikeSpecSchema,
  checklistSchema,
  healthNotesSchema,
  racePapersSchema,
} from './pitCard';
import {rideEventSchema, rideSchema} from './rides';
import {routeSchema} from './routes';
import {settingsSchema} from './settings';

const ownedByBike = {field: 'bikeId', kind: 'bikes', onDelete: 'cascade'} as const;
const linkedToBike = {field: 'bikeId', kind: 'bikes', onDelete: 'clear'} as const;

/**
 * Every synced record kind, parents before children. Phone and server both derive sync from this
 * table.
 */
export const recordKinds = {
  settings: {path: '/settings', schema: settingsSchema, references: []},
  healthNotes: {path: '/health-notes', schema: healthNotesSchema, references: []},
  racePapers: {path: '/race-papers', schema: racePapersSchema, references: []},
  checklists: {path: '/checklists', schema: checklistSchema, references: []},
  carts: {path: '/carts', schema: cartSchema, references: []},
  bikes: {path: '/bikes', schema: bikeSchema, references: []},
  hourReadings: {path: '/hour-readings', schema: hourReadingSchema, references: [ownedByBike]},
  servicePlans: {path: '/service-plans', schema: servicePlanSchema, references: [ownedByBike]},
  serviceRecords: {
    path: '/service-records',
    schema: serviceRecordSchema,
    references: [ownedByBike],
  },
  tireSetups: {path: '/tire-setups', schema: tireSetupSchema, references: [ownedByBike]},
  bikeSpecs: {path: '/bike-specs', schema: bikeSpecSchema, references: [ownedByBike]},
  bikeSetups: {path: '/bike-setups', schema: bikeSetupSchema, references: [ownedByBike]},
  routes: {path: '/routes', schema: routeSchema, references: [linkedToBike]},
  rides: {
    path: '/rides',
    schema: rideSchema,
    references: [
      linkedToBike,
      {field: 'routeId', kind: 'routes', onDelete: 'clear'},
      {field: 'setupId', kind: 'bikeSetups', onDelete: 'clear'},
    ],
  },
  rideEvents: {
    path: '/ride-events',
    schema: rideEventSchema,
    references: [{field: 'rideId', kind: 'rides', onDelete: 'cascade'}],
  },
} as const;

export type RecordKind = keyof typeof recordKinds;
export type RecordTypes = {[Kind in RecordKind]: z.output<(typeof recordKinds)[Kind]['schema']>};
export type RecordOf<Kind extends RecordKind> = RecordTypes[Kind];

/** A record as a caller supplies it; the store applies defaults and sets `updatedAt`. */
export type RecordDraft<Kind extends RecordKind> = Omit<
  z.input<(typeof recordKinds)[Kind]['schema']>,
  'updatedAt'
>;

/** The kinds that have a `bikeId` field. */
export type BikeRecordKind = {
  [Kind in RecordKind]: 'bikeId' extends keyof RecordOf<Kind> ? Kind : never;
}[RecordKind];

export const RECORD_KINDS = Object.keys(recordKinds) as RecordKind[];

/** A record of any kind, for code that handles all kinds alike. */
export type AnyRecord = {id: string; updatedAt: string} & Record<string, unknown>;

export interface Reference {
  field: string;
  kind: RecordKind;
  onDelete: 'cascade' | 'clear';
}

/** Returns the references from `kind`; each one's `kind` is the parent. */
export function getParentReferences(kind: RecordKind): readonly Reference[] {
  return recordKinds[kind].references;
}

/** Returns the references to `parentKind`; each one's `kind` is the child. */
export function getChildReferences(parentKind: RecordKind): Reference[] {
  return RECORD_KINDS.flatMap(kind =>
    getParentReferences(kind)
      .filter(reference => reference.kind === parentKind)
      .map(reference => ({...reference, kind})),
  );
}
