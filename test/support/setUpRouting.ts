import {
  HEIGHTS_PATH,
  SEGMENT_PATH,
  heightsResponseSchema,
  segmentResponseSchema,
} from '@roostline/core/api/routing';
import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import {encodeOsmPbf} from '../../dev/practiceArea/encodeOsmPbf';
import {signInRider} from '../../dev/server/signInRider';
import {importRegion} from '../../server/routing/import/importRegion';
import {buildPoint, setUpFileWriter, testPlane} from './regionFiles';
import {setUpStack} from './setUpStack';

/** The corners of a line in whole metres, in the format of `buildLine`. */
function formatCorners(points) {
  return simplifyLine(points, 1)
    .map(testPlane.project)
    .map(({x, y}) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}

/** A server on which each test starts with no regions and a new rider. */
export function setUpRouting() {
  const stack = setUpStack({hasTwoInstances: true});
  const writeFile = setUpFileWriter();
  const rider = {};
  beforeEach(async () => {
    await stack.context.database.runQuery('DELETE FROM regions');
    Object.assign(rider, await signInRider(stack));
  });
  return {
    stack,
    rider,
    writeFile,
    importWays(ways, {name = 'valley', hgt} = {}) {
      return importRegion(stack.context.database, {
        osmFile: writeFile(`${name}.osm.pbf`, encodeOsmPbf(ways)),
        elevationFiles: hgt ? [writeFile('N47E011.hgt', hgt)] : [],
      });
    },
    async requestSegment(from, to, {http = rider.http, mode} = {}) {
      const {data} = await http.post(SEGMENT_PATH, {
        from: buildPoint(from),
        to: buildPoint(to),
        mode,
      });
      return {...segmentResponseSchema.parse(data), corners: formatCorners(data.points)};
    },
    async requestHeights(points) {
      const {data} = await rider.http.post(HEIGHTS_PATH, {points});
      return heightsResponseSchema.parse(data).heights;
    },
  };
}
