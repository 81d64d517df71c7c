import {type MapLayer, mapLayerSchema} from '@roostline/core/api/config';
import {z} from 'zod';
import {type Environment, parseEnvironment} from '../settings';

const USGS_SERVICES = 'https://basemap.nationalmap.gov/arcgis/rest/services';
const USGS_TERMS = {
  minZoom: 0,
  maxZoom: 16,
  credit: 'U.S. Geological Survey',
  allowsPrecaching: true,
};

const DEFAULT_LAYERS: MapLayer[] = [
  {
    id: 'opentopomap',
    name: 'Topographic',
    kind: 'topographic',
    urlTemplate: 'https://a.tile.opentopomap.org/{z}/{x}/{y}.png',
    minZoom: 0,
    maxZoom: 17,
    credit: '© OpenStreetMap contributors, SRTM, OpenTopoMap (CC-BY-SA)',
    allowsPrecaching: false,
  },
  {
    id: 'phone-satellite',
    name: 'Satellite',
    kind: 'satellite',
    minZoom: 0,
    maxZoom: 20,
    credit: 'Your phone’s own maps',
    allowsPrecaching: false,
  },
  {
    id: 'usgs-topo',
    name: 'USGS topo (US only)',
    kind: 'topographic',
    urlTemplate: `${USGS_SERVICES}/USGSTopo/MapServer/tile/{z}/{y}/{x}`,
    ...USGS_TERMS,
  },
  {
    id: 'usgs-imagery',
    name: 'USGS imagery (US only)',
    kind: 'satellite',
    urlTemplate: `${USGS_SERVICES}/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}`,
    ...USGS_TERMS,
  },
];

const layerListText = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({code: 'custom', message: 'expected a JSON array'});
      return z.NEVER;
    }
  })
  .pipe(z.array(mapLayerSchema).min(1));

export function readMapLayers(environment: Environment): MapLayer[] {
  const schema = z.object({MAP_LAYERS: layerListText.default(DEFAULT_LAYERS)});
  return parseEnvironment(schema, environment).MAP_LAYERS;
}
