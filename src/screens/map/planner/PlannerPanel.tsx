import {measureRoute} from '@roostline/core/geo/measureRoute';
import {measureLine} from '@roostline/core/routes/measuredLine';
import {joinSegments} from '@roostline/core/routes/planner/savedPlan';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Spline from 'lucide-react-native/icons/spline';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import type {PlannerState} from '../../../routes/planner/openPlanner';
import {spacing} from '../../../theme';
import {ElevationProfile} from '../shared/ElevationProfile';
import {OptionPair} from '../shared/OptionPair';
import {RouteFigures} from '../shared/RouteFigures';
import {describeMissingHeights} from '../shared/routeText';
import type {WaypointEditor} from './useWaypointEditor';
import {WaypointCard} from './WaypointCard';

const MODE_OPTIONS = [
  {value: 'tracks', label: 'Follow tracks', icon: Spline},
  {value: 'straight', label: 'Straight', icon: MoveUpRight},
] as const;

/** By waypoint count. */
const HINTS = [
  'Tap the map to place your start.',
  'Tap again to add waypoints. Hold one to drag it, or tap it to change it.',
];

export interface PlannerPanelProps {
  state: PlannerState;
  editor: WaypointEditor;
  onStepToWaypoint: (index: number) => void;
}

/** Keeps one height in every state, so that the map does not shift between taps. */
export function PlannerPanel({state, editor, onStepToWaypoint}: PlannerPanelProps): ReactElement {
  const {segments, waypoints, missingRequests, isRouting} = state;
  const {line, measures} = useMemo(() => {
    const {points} = joinSegments(segments);
    return {line: measureLine(points), measures: measureRoute(points)};
  }, [segments]);
  const heightsMessage = isRouting
    ? 'Looking up heights…'
    : describeMissingHeights(missingRequests.size > 0);

  return (
    <View style={styles.panel}>
      <RouteFigures {...measures} ascentM={segments.length === 0 ? 0 : measures.ascentM} />
      {editor.selectedIndex === undefined ? (
        <ElevationProfile line={line} emptyMessage={HINTS[waypoints.length] ?? heightsMessage} />
      ) : (
        <WaypointCard
          index={editor.selectedIndex}
          waypointCount={waypoints.length}
          onSelect={onStepToWaypoint}
        />
      )}
      <OptionPair
        label="Segment"
        options={MODE_OPTIONS}
        value={editor.mode}
        onChange={editor.changeMode}
      />
      <Text variant="caption" color="muted" align="center">
        Local access rules still apply.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm},
});
