import {movePoint} from '@roostline/core/geo/distance';
import {measureLine} from '@roostline/core/routes/measuredLine';
import {createRouteTracker} from '@roostline/core/routes/routeTracker';
import {getTrailPoints} from '../../practiceArea/trails';
import {simulateRide} from '../../rides/simulateRide';
import {NO_DETOUR, extendDetour} from './detour';

const path = getTrailPoints('ridgeLoop').toReversed();
const {points} = simulateRide({path, style: 'trail', seed: 1, startT: 0});

test.each([15, 25, 300, 600, 900])(
  'a detour from second %i is off route within a minute',
  startSec => {
    const {addPoint} = createRouteTracker(measureLine(path));
    points.slice(0, startSec).forEach(addPoint);
    let detour = NO_DETOUR;
    const offRouteStates = points.slice(startSec, startSec + 60).map(point => {
      detour = extendDetour(detour, point, points);
      return addPoint({...point, ...movePoint(point, detour.distanceM, detour.bearingDeg)})
        .isOffRoute;
    });
    expect(offRouteStates).toContain(true);
  },
);
