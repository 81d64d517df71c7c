import {createCasedLine, lineStyles} from '../../components/map/mapLines';
import type {MapLine} from '../../device/mapView';
import type {RideProgress} from '../../recording/createLiveRide';

/** All casings go under all lines, so the joints between chunks do not show. */
export function buildTrackLines({chunks, tail}: RideProgress): MapLine[] {
  const casedLines = chunks.map(({points, isGap}, index) =>
    createCasedLine(`track-${index}`, points, {...lineStyles.track, isDashed: isGap}),
  );
  if (tail.length > 1) {
    casedLines.push(createCasedLine('track-tail', tail, lineStyles.track));
  }
  return [
    ...casedLines.flatMap(pair => pair.slice(0, 1)),
    ...casedLines.flatMap(pair => pair.slice(1)),
  ];
}
