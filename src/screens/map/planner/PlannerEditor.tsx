import {joinSegments} from '@roostline/core/routes/planner/savedPlan';
import Eraser from 'lucide-react-native/icons/eraser';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Redo from 'lucide-react-native/icons/redo';
import Undo from 'lucide-react-native/icons/undo';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {Row} from '../../../components/layout/Row';
import {LayerButton} from '../../../components/map/LayerButton';
import {MapBackButton, MapButton} from '../../../components/map/MapButton';
import {MapLayout} from '../../../components/map/MapLayout';
import type {MapCamera} from '../../../device/mapView';
import {usePosition} from '../../../recording/usePosition';
import type {Planner, PlannerState} from '../../../routes/planner/openPlanner';
import {selectRoutes} from '../../../routes/selectors';
import {useAppSelector} from '../../../store/hooks';
import {useObservable} from '../../../store/useObservable';
import {createHomeCamera} from '../savedRouteOverlay';
import {LocateButton} from '../shared/LocateButton';
import {LOCAL_ZOOM, type Viewport, useCoarsePosition, useMapCamera} from '../shared/useMapCamera';
import {PlannerFooter} from './PlannerFooter';
import {PlannerMap} from './PlannerMap';
import {PlannerPanel} from './PlannerPanel';
import {PlannerStatus} from './PlannerStatus';
import {useWaypointEditor} from './useWaypointEditor';

// A Map tab zoomed out further than this was not showing a place to ride.
const MIN_PLANNING_ZOOM = 6;

export interface PlannerEditorProps {
  planner: Planner;
  routeId?: string;
  initialViewport?: Viewport;
}

function createOpeningCamera(
  {anchors, segments}: PlannerState,
  viewport: Viewport | undefined,
): MapCamera | undefined {
  if (segments.length > 0) {
    return {kind: 'fit', points: joinSegments(segments).points};
  }
  if (!anchors[0] && viewport && viewport.zoom >= MIN_PLANNING_ZOOM) {
    return {kind: 'center', point: viewport.center, zoom: viewport.zoom};
  }
  return anchors[0] && {kind: 'center', point: anchors[0], zoom: LOCAL_ZOOM};
}

export function PlannerEditor({
  planner,
  routeId,
  initialViewport,
}: PlannerEditorProps): ReactElement {
  const state = useObservable(planner.state);
  const editor = useWaypointEditor(planner, state);
  const position = usePosition();
  // A fix that arrives after planning has begun must not move the map.
  const coarsePosition = useCoarsePosition(state.waypoints.length === 0 ? position : undefined);
  const routes = useAppSelector(selectRoutes);
  const [openingCamera] = useState(() => createOpeningCamera(state, initialViewport));
  const control = useMapCamera(
    useMemo(
      () => openingCamera ?? createHomeCamera(routes, coarsePosition),
      [openingCamera, routes, coarsePosition],
    ),
  );
  useEffect(() => planner.startRouting(), [planner]);

  function changeZoom(step: number): void {
    if (control.viewport) {
      control.centerOn(control.viewport.center, control.viewport.zoom + step);
    }
  }

  function stepToWaypoint(index: number): void {
    editor.selectWaypoint(index);
    control.centerOn(state.anchors[index]!);
  }

  return (
    <MapLayout
      map={
        <PlannerMap
          routeId={routeId}
          state={state}
          editor={editor}
          control={control}
          position={position}
        />
      }
      header={
        <>
          <Row>
            <MapBackButton />
            <MapButton
              icon={Undo}
              label="Undo"
              isDisabled={!state.canUndo}
              onPress={planner.undoEdit}
            />
            <MapButton
              icon={Redo}
              label="Redo"
              isDisabled={!state.canRedo}
              onPress={planner.redoEdit}
            />
            <MapButton
              icon={Eraser}
              label={routeId ? 'Discard changes' : 'Clear route'}
              isDisabled={!state.hasChanges}
              onPress={planner.discardChanges}
            />
          </Row>
          <PlannerStatus state={state} onDiscard={planner.discardChanges} />
        </>
      }
      controls={
        <>
          <LayerButton />
          <LocateButton position={position} control={control} />
          <MapButton icon={Plus} label="Zoom in" onPress={() => changeZoom(1)} />
          <MapButton icon={Minus} label="Zoom out" onPress={() => changeZoom(-1)} />
        </>
      }
      footer={
        <PlannerFooter routeId={routeId} state={state} editor={editor} onSave={planner.savePlan} />
      }>
      <PlannerPanel state={state} editor={editor} onStepToWaypoint={stepToWaypoint} />
    </MapLayout>
  );
}
