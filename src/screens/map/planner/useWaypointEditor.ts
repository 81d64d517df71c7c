import type {GeoPoint} from '@roostline/core/geo/point';
import {MAX_WAYPOINTS} from '@roostline/core/records/routes';
import {
  type SegmentMode,
  type Waypoints,
  appendWaypoint,
  closeLoop,
  insertWaypoint,
  isClosed,
  moveWaypoint,
  removeWaypoint,
  setSegmentMode,
} from '@roostline/core/routes/planner/waypoints';
import {useState} from 'react';
import {showToast} from '../../../components/feedback/toast';
import {useDevices} from '../../../device/devices';
import type {Planner, PlannerState} from '../../../routes/planner/openPlanner';

export interface WaypointEditor {
  selectedIndex: number | undefined;
  /**
   * Of the selected waypoint's segment, else of new segments. Undefined for an imported segment.
   */
  mode: SegmentMode | undefined;
  canCloseLoop: boolean;
  selectWaypoint: (index: number | undefined) => void;
  changeMode: (mode: SegmentMode) => void;
  handleMapPress: (point: GeoPoint) => void;
  handleWaypointPress: (index: number) => void;
  insertBefore: (index: number, point: GeoPoint) => void;
  moveTo: (index: number, point: GeoPoint) => void;
  removeAt: (index: number) => void;
  closeRoute: () => void;
}

/** Turns the rider's gestures into edits, and tracks the selected waypoint. */
export function useWaypointEditor(
  planner: Planner,
  {waypoints, segments}: PlannerState,
): WaypointEditor {
  const {alerts} = useDevices();
  const [newSegmentMode, setNewSegmentMode] = useState(waypoints.at(-1)?.mode ?? 'tracks');
  const [selection, setSelection] = useState<{index?: number; waypointCount: number}>();
  // Adding or removing a waypoint, also by undo, shifts the indices.
  if (selection && selection.waypointCount !== waypoints.length) {
    setSelection(undefined);
  }
  const selectedIndex = selection?.index;
  // The start has no arriving segment, so it stands for the first one.
  const segmentEndIndex =
    selectedIndex === undefined || segments.length === 0 ? undefined : Math.max(1, selectedIndex);
  const canCloseLoop = waypoints.length > 1 && !isClosed(waypoints);

  function applyEdit(edit: (current: Waypoints) => Waypoints): void {
    planner.editWaypoints(current => {
      const edited = edit(current);
      if (edited.length > MAX_WAYPOINTS) {
        showToast(`A route can have ${MAX_WAYPOINTS} waypoints at most.`, {tone: 'warning'});
        return current;
      }
      alerts.playHaptic();
      return edited;
    });
  }

  function getMode(): SegmentMode | undefined {
    if (segmentEndIndex === undefined) {
      return newSegmentMode;
    }
    return segments[segmentEndIndex - 1]?.kind === 'imported'
      ? undefined
      : waypoints[segmentEndIndex]?.mode;
  }

  const selectWaypoint = (index: number | undefined): void =>
    setSelection({index, waypointCount: waypoints.length});
  const closeRoute = (): void => applyEdit(current => closeLoop(current, newSegmentMode));

  return {
    selectedIndex,
    mode: getMode(),
    canCloseLoop,
    selectWaypoint,
    closeRoute,
    changeMode(mode) {
      if (segmentEndIndex === undefined) {
        setNewSegmentMode(mode);
      } else {
        applyEdit(current => setSegmentMode(current, segmentEndIndex, mode));
      }
    },
    handleMapPress(point) {
      if (selectedIndex === undefined) {
        applyEdit(current => appendWaypoint(current, point, newSegmentMode));
      } else {
        applyEdit(current => moveWaypoint(current, selectedIndex, point));
        selectWaypoint(undefined);
      }
    },
    handleWaypointPress(index) {
      if (index === 0 && canCloseLoop && waypoints.length > 2 && selectedIndex === undefined) {
        closeRoute();
      } else {
        selectWaypoint(index === selectedIndex ? undefined : index);
      }
    },
    insertBefore: (index, point) => applyEdit(current => insertWaypoint(current, index, point)),
    moveTo: (index, point) => applyEdit(current => moveWaypoint(current, index, point)),
    removeAt: index => applyEdit(current => removeWaypoint(current, index)),
  };
}
