import {writeFileSync} from 'node:fs';
import {buildOpenApiDocument} from '../server/openapi/buildOpenApiDocument';

writeFileSync('docs/openapi.json', buildOpenApiDocument());
