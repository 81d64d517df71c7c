import * as auth from '@roostline/core/api/auth';
import * as catalogue from '@roostline/core/api/catalogue';
import {changePageSchema} from '@roostline/core/api/changes';
import {serverConfigSchema} from '@roostline/core/api/config';
import {orderPageSchema, orderRequestSchema} from '@roostline/core/api/orders';
import * as routing from '@roostline/core/api/routing';
import * as tracks from '@roostline/core/api/trackPoints';
import {partDetailSchema} from '@roostline/core/catalogue/part';
import {orderSchema} from '@roostline/core/orders/order';
import {
  calendarDateField,
  idField,
  instantField,
  photoUrlField,
} from '@roostline/core/records/fields';
import {RECORD_KINDS, type RecordKind, recordKinds} from '@roostline/core/records/kinds';
import {routePointsSchema} from '@roostline/core/records/routes';
import {z} from 'zod';
import {profileUpdateSchema} from '../account/profile';
import {partQuerySchema, tireQuerySchema} from '../catalogue/catalogueRouter';
import {changesQuerySchema, listQuerySchema} from '../records/recordRouter';
import {pointQuerySchema} from '../tracks/trackRouter';

export interface Endpoint {
  summary: string;
  isPublic?: boolean;
  query?: z.ZodObject;
  body?: z.ZodType;
  bodyType?: string;
  /** Undefined means 204 No Content. */
  response?: z.ZodType;
  responseType?: string;
  status?: number;
}

/** Keyed by method and path. */
type Endpoints = Record<string, Endpoint>;

const profileSchema = profileUpdateSchema.extend({
  ...auth.identitySchema.shape,
  createdAt: instantField,
});

const DERIVED_FIELDS: Partial<Record<RecordKind, z.ZodRawShape>> = {
  bikes: {currentHours: z.number(), lifetimeHours: z.number()},
  servicePlans: {
    status: z.enum(['ok', 'dueSoon', 'overdue']),
    lastDoneHours: z.number(),
    lastDoneDate: calendarDateField,
  },
  rides: {hoursAdded: z.boolean()},
};

function describeRecordEndpoints(kind: RecordKind): Endpoints {
  const {path, schema} = recordKinds[kind];
  const body = z.object({
    ...schema.shape,
    ...(kind === 'routes' && {points: routePointsSchema.optional()}),
  });
  const response = body.extend({ownerId: idField, ...DERIVED_FIELDS[kind]}).meta({id: kind});
  return {
    [`GET ${path}`]: {
      summary: 'List records; pass `next` as `after`',
      query: listQuerySchema,
      response: z.object({items: z.array(response), next: idField.nullable()}),
    },
    [`GET ${path}/{id}`]: {summary: 'Read a record', response},
    [`PUT ${path}/{id}`]: {
      summary: 'Write a record; returns the version that stands',
      body: body.omit({id: true}),
      response,
    },
    [`DELETE ${path}/{id}`]: {summary: 'Delete a record permanently'},
  };
}

export const endpoints: Endpoints = {
  'GET /health': {
    summary: 'Check the server and its database',
    isPublic: true,
    response: z.object({status: z.literal('ok')}),
  },
  'GET /config': {
    summary: 'Read the map layers and the partner name',
    isPublic: true,
    response: serverConfigSchema,
  },
  'POST /auth/code': {summary: 'Mail a sign-in code', isPublic: true, body: auth.codeRequestSchema},
  'POST /auth/verify': {
    summary: 'Exchange a code for tokens',
    isPublic: true,
    body: auth.codeVerificationSchema,
    response: auth.tokensSchema.extend({user: profileSchema}),
  },
  'POST /auth/refresh': {
    summary: 'Rotate the tokens',
    isPublic: true,
    body: auth.refreshRequestSchema,
    response: auth.tokensSchema,
  },
  'POST /auth/sign-out': {
    summary: 'Revoke a sign-in',
    isPublic: true,
    body: auth.refreshRequestSchema,
  },
  'GET /me': {summary: 'Read the profile', response: profileSchema},
  'PUT /me': {summary: 'Change profile fields', body: profileUpdateSchema, response: profileSchema},
  'DELETE /me': {summary: 'Delete the account with all its data'},
  'GET /me/export': {
    summary: 'Download everything as one archive',
    response: z.file(),
    responseType: 'application/zip',
  },
  'GET /changes': {
    summary: 'Pull the changes after a cursor',
    query: changesQuerySchema,
    response: changePageSchema,
  },
  ...Object.assign({}, ...RECORD_KINDS.map(describeRecordEndpoints)),
  'POST /rides/{id}/points': {
    summary: 'Add a batch of track points',
    body: z.union([tracks.pointBatchSchema, tracks.columnBatchSchema]),
    response: tracks.pointCountSchema,
  },
  'GET /rides/{id}/points': {
    summary: 'Read a page of track points',
    query: pointQuerySchema,
    response: z.union([tracks.pointPageSchema, tracks.columnPageSchema]),
  },
  'GET /rides/{id}/points/count': {
    summary: 'Count the stored track points',
    response: tracks.pointCountSchema,
  },
  'GET /routes/{id}/points/{version}': {
    summary: 'Read one version of a route’s points',
    response: z.object({points: routePointsSchema}),
  },
  'POST /media': {
    summary: 'Upload a photo',
    body: z.object({file: z.file(), id: idField.optional()}),
    bodyType: 'multipart/form-data',
    response: z.object({id: idField, url: photoUrlField}),
    status: 201,
  },
  'GET /media/{id}': {summary: 'Download a photo', response: z.file(), responseType: 'image/jpeg'},
  [`POST ${routing.SEGMENT_PATH}`]: {
    summary: 'Find a segment between two points',
    body: routing.segmentRequestSchema,
    response: routing.segmentResponseSchema,
  },
  [`POST ${routing.HEIGHTS_PATH}`]: {
    summary: 'Look up heights',
    body: routing.heightsRequestSchema,
    response: routing.heightsResponseSchema,
  },
  'GET /catalogue': {
    summary: 'Read the catalogue’s version',
    response: catalogue.catalogueStatusSchema,
  },
  'GET /tires': {
    summary: 'Search tires',
    query: tireQuerySchema,
    response: catalogue.tirePageSchema,
  },
  'GET /parts': {
    summary: 'Search parts',
    query: partQuerySchema,
    response: catalogue.partPageSchema,
  },
  'GET /parts/{sku}': {summary: 'Read a part with its fitment', response: partDetailSchema},
  'POST /orders': {
    summary: 'Place an order, once for each `id`',
    body: orderRequestSchema,
    response: orderSchema,
  },
  'GET /orders': {
    summary: 'List orders, newest first',
    query: listQuerySchema,
    response: orderPageSchema,
  },
  'GET /orders/{id}': {summary: 'Read an order', response: orderSchema},
};
