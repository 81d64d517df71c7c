import {weakMapMemoize} from '@reduxjs/toolkit';
import {getMetresPerPixel} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import {findPointAt, getLengthM, measureLine} from '@roostline/core/routes/measuredLine';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppMap} from '../../../components/map/AppMap';
import {createCasedLine, lineStyles, mergeCasedLines} from '../../../components/map/mapLines';
import {MapPin} from '../../../components/map/MapPin';
import {createPositionMarkers} from '../../../components/map/positionMarker';
import type {MapMarker} from '../../../device/mapView';
import type {PlannerState} from '../../../routes/planner/openPlanner';
import {sizes} from '../../../theme';
import type {MapCameraControl} from '../shared/useMapCamera';
import {useDeadEndMarkers} from './useDeadEndMarkers';
import type {WaypointEditor} from './useWaypointEditor';

export interface PlannerMapProps {
  routeId?: string;
  state: PlannerState;
  editor: WaypointEditor;
  control: MapCameraControl;
  position: GeoPoint | undefined;
}

const styles = StyleSheet.create({handle: {transform: [{scale: 0.7}]}});

// Android redraws a marker whenever its element changes, so equal pins share one element.
const insertHandle = (
  <View style={styles.handle}>
    <MapPin icon={Plus} backgroundColor="text" />
  </View>
);
const getWaypointPin = weakMapMemoize((index: number, isSelected: boolean) =>
  index === 0 ? (
    <MapPin icon={Flag} backgroundColor={isSelected ? 'info' : 'ok'} />
  ) : (
    <MapPin text={String(index + 1)} backgroundColor={isSelected ? 'info' : 'background'} />
  ),
);

const findMidpoint = weakMapMemoize((points: readonly GeoPoint[]) => {
  const line = measureLine(points);
  return findPointAt(line, getLengthM(line) / 2);
});

/** A handle in the middle of each segment, where the zoom leaves room for one. */
function createInsertMarkers({state, editor, control}: PlannerMapProps): MapMarker[] {
  return state.segments.flatMap(({points}, index) => {
    const point = findMidpoint(points);
    const clearanceM = sizes.target * getMetresPerPixel(point.lat, control.viewport?.zoom ?? 0);
    if (state.anchors.some(anchor => estimateDistanceM(anchor, point) < clearanceM)) {
      return [];
    }
    return {
      id: `insert-${index}`,
      point,
      content: insertHandle,
      size: sizes.target,
      label: `Insert a waypoint after ${index + 1}`,
      onPress: () => editor.insertBefore(index + 1, point),
      onDragEnd: target => editor.insertBefore(index + 1, target),
    };
  });
}

function createWaypointMarkers({state, editor}: PlannerMapProps): MapMarker[] {
  const markers = state.anchors.map((point, index): MapMarker => {
    const {lat, lon} = state.waypoints[index]!;
    return {
      // A drag that snaps back to the same anchor changes no prop, so the id makes the marker
      // return.
      id: `waypoint-${index}-${lat}-${lon}`,
      point,
      content: getWaypointPin(index, index === editor.selectedIndex),
      size: sizes.target,
      label: `Waypoint ${index + 1}`,
      onPress: () => editor.handleWaypointPress(index),
      onDragEnd: target => editor.moveTo(index, target),
    };
  });
  // The start covers the end of a closed loop, and the selected waypoint covers both.
  const topMarkers = markers.filter((_, index) => index === 0 || index === editor.selectedIndex);
  return [...markers.filter(marker => !topMarkers.includes(marker)), ...topMarkers];
}

export function PlannerMap(props: PlannerMapProps): ReactElement {
  const {routeId, state, editor, control, position} = props;
  const deadEndMarkers = useDeadEndMarkers(control.viewport, editor.handleMapPress);
  const lines = useMemo(
    () =>
      mergeCasedLines(
        state.segments.map(({kind, points}, index) =>
          createCasedLine(`${kind}-${index}`, points, {
            ...lineStyles.route,
            isDashed: kind === 'straight',
          }),
        ),
      ),
    [state.segments],
  );
  const markers = [
    // A native marker takes the tap from the map, and many routes start where the rider stands.
    ...createPositionMarkers(position).map(marker => ({
      ...marker,
      onPress: () => editor.handleMapPress(marker.point),
    })),
    ...deadEndMarkers,
    ...createInsertMarkers(props),
    ...createWaypointMarkers(props),
  ];
  return (
    <AppMap
      {...control.mapProps}
      routeId={routeId}
      lines={lines}
      markers={markers}
      onPress={editor.handleMapPress}
    />
  );
}
