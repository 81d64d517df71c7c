import type {Segment} from '@roostline/core/routes/planner/resolvePlan';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {MapPill} from '../../../components/map/MapPill';
import type {PlannerState} from '../../../routes/planner/openPlanner';

const STRAIGHT_MESSAGES: Partial<Record<NonNullable<Segment['reason']>, string>> = {
  unanswered: 'No connection, so the dashed part is a straight line.',
  no_track_nearby: 'No track nearby, so the dashed part is a straight line.',
  not_connected: 'No track connects, so the dashed part is a straight line.',
  too_far: 'Too far to follow tracks, so the dashed part is a straight line.',
};

export interface PlannerStatusProps {
  state: PlannerState;
  onDiscard: () => void;
}

/** Floats over the map, so that a message never resizes it under the rider's finger. */
export function PlannerStatus({state, onDiscard}: PlannerStatusProps): ReactElement | null {
  if (state.isDraftFailing) {
    return (
      <Notice
        tone="danger"
        message="Your phone’s storage is full, so this draft is not kept."
        style={styles.notice}
      />
    );
  }
  if (state.isRestoredDraft) {
    return (
      <Notice
        message="Your draft is back."
        action={{label: 'Discard', onPress: onDiscard}}
        style={styles.notice}
      />
    );
  }
  if (state.isRouting) {
    return <MapPill label="Finding the way…" />;
  }
  const message = state.segments
    .flatMap(({reason}) => (reason && STRAIGHT_MESSAGES[reason]) ?? [])
    .at(-1);
  return message ? (
    <Notice tone="warning" message={message} style={[styles.notice, styles.passive]} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: {alignSelf: 'stretch'},
  passive: {pointerEvents: 'none'},
});
