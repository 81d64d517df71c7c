import {measureBearingDeg} from '@roostline/core/geo/distance';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import {HEADING_BASELINE_M} from '@roostline/core/routes/progressMatcher';
import {useMemo, useState} from 'react';
import type {MapCamera} from '../../device/mapView';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {headingUpToggled} from '../../store/slices/routesSlice';

const RIDING_ZOOM = 16;

export interface FollowCamera {
  /**
   * Pass `camera` and `onPan` to the map. `camera` is undefined after a pan and before the first
   * fix.
   */
  camera: MapCamera | undefined;
  onPan: () => void;
  isFollowing: boolean;
  isHeadingUp: boolean;
  resumeFollowing: () => void;
  toggleHeadingUp: () => void;
}

/**
 * The direction of travel. It comes from positions, because a receiver reports an unknown heading
 * as north.
 */
function useHeadingDeg(position: GeoPoint | undefined): number {
  const [heading, setHeading] = useState<{origin: GeoPoint; degrees: number}>();
  if (position && !heading) {
    setHeading({origin: position, degrees: 0});
  } else if (
    position &&
    heading &&
    estimateDistanceM(heading.origin, position) >= HEADING_BASELINE_M
  ) {
    setHeading({origin: position, degrees: measureBearingDeg(heading.origin, position)});
  }
  return heading?.degrees ?? 0;
}

/** Keeps the map on `position`, north-up or heading-up, until the rider pans. */
export function useFollowCamera(position: GeoPoint | undefined): FollowCamera {
  const dispatch = useAppDispatch();
  const isHeadingUp = useAppSelector(state => state.routes.isHeadingUp);
  const [isFollowing, setIsFollowing] = useState(true);
  // Once the rider has moved the map, the zoom is theirs.
  const [zoom, setZoom] = useState<number | undefined>(RIDING_ZOOM);
  const travelHeadingDeg = useHeadingDeg(position);
  const headingDeg = isHeadingUp ? travelHeadingDeg : 0;
  const camera = useMemo(
    (): MapCamera | undefined =>
      isFollowing && position ? {kind: 'center', point: position, zoom, headingDeg} : undefined,
    [isFollowing, position, zoom, headingDeg],
  );

  return {
    camera,
    onPan() {
      setIsFollowing(false);
      setZoom(position ? undefined : RIDING_ZOOM);
    },
    isFollowing,
    isHeadingUp,
    resumeFollowing: () => setIsFollowing(true),
    toggleHeadingUp: () => dispatch(headingUpToggled()),
  };
}
