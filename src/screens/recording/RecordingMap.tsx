import {type ReactElement, useMemo} from 'react';
import {useAccount} from '../../account/useAccount';
import {AppMap} from '../../components/map/AppMap';
import {createCasedLine, lineStyles} from '../../components/map/mapLines';
import {createPositionMarkers} from '../../components/map/positionMarker';
import type {MapCamera, MapLine} from '../../device/mapView';
import type {RideProgress} from '../../recording/createLiveRide';
import {useObservableWhileVisible, usePosition} from '../../recording/usePosition';

const RIDING_ZOOM = 16;

export interface RecordingMapProps {
  routeId: string | undefined;
  isFollowing: boolean;
  isInteractive: boolean;
  onPan: () => void;
}

/** All casings go under all lines, so the joints between chunks do not show. */
function buildTrackLines({chunks, tail}: RideProgress): MapLine[] {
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

export function RecordingMap({isFollowing, ...mapProps}: RecordingMapProps): ReactElement {
  const {recorder} = useAccount();
  const progress = useObservableWhileVisible(recorder.progress);
  const position = usePosition() ?? progress.lastPoint;
  const camera = useMemo(
    (): MapCamera | undefined =>
      isFollowing && position ? {kind: 'center', point: position, zoom: RIDING_ZOOM} : undefined,
    [isFollowing, position],
  );
  return (
    <AppMap
      camera={camera}
      lines={buildTrackLines(progress)}
      markers={createPositionMarkers(position)}
      {...mapProps}
    />
  );
}
