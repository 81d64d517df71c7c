import {errorResponseSchema} from '@roostline/core/api/errors';
import {z} from 'zod';
import {version} from '../package.json';
import {type Endpoint, endpoints} from './endpoints';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const errorSchema = errorResponseSchema.meta({id: 'error'});

/** Converts `schema`, moving its named subschemas into `components`. */
function convertSchema(schema: z.ZodType, components: object): JsonSchema {
  // Inside an array, a named root schema also becomes a reference.
  const {items, $defs} = z.toJSONSchema(z.array(schema), {
    io: 'input',
    override({jsonSchema}) {
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
    },
  });
  Object.assign(components, $defs);
  return items as JsonSchema;
}

function describeOperation(path: string, endpoint: Endpoint, components: object): object {
  const {summary, query, body, response, status = response ? 200 : 204} = endpoint;
  function describeContent(schema: z.ZodType, mediaType = 'application/json'): object {
    return {[mediaType]: {schema: convertSchema(schema, components)}};
  }
  const pathParameters = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: {type: 'string'},
  }));
  const queryParameters = Object.entries(
    (query && convertSchema(query, components).properties) ?? {},
  ).map(([name, schema]) => ({name, in: 'query', schema}));
  return {
    summary,
    tags: [path.split('/')[1]],
    security: endpoint.isPublic ? [] : undefined,
    parameters: [...pathParameters, ...queryParameters],
    requestBody: body && {required: true, content: describeContent(body, endpoint.bodyType)},
    responses: {
      [status]: {
        description: 'Success',
        content: response && describeContent(response, endpoint.responseType),
      },
      default: {description: 'Failure', content: describeContent(errorSchema)},
    },
  };
}

/**
 * Returns the OpenAPI 3.1 document as JSON text, built from the schemas that the server validates
 * with.
 */
export function buildOpenApiDocument(): string {
  const schemas = {};
  const paths: Record<string, object> = {};
  for (const [key, endpoint] of Object.entries(endpoints)) {
    const [method = '', path = ''] = key.split(' ');
    paths[path] = {
      ...paths[path],
      [method.toLowerCase()]: describeOperation(path, endpoint, schemas),
    };
  }
  const document = {
    openapi: '3.1.0',
    info: {title: 'Roostline API', version},
    security: [{accessToken: []}],
    paths,
    components: {schemas, securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
  };
  return `${JSON.stringify(document, null, 1).replaceAll('#/$defs/', '#/components/schemas/')}\n`;
}
