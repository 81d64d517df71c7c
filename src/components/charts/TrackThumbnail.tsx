import {OUTLINE_SIZE} from '@roostline/core/geo/outline';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../theme';
import {ThumbnailFrame} from '../ThumbnailFrame';

const MARGIN = 18;
const VIEW_BOX_SIZE = OUTLINE_SIZE + 2 * MARGIN;

export interface TrackThumbnailProps {
  /** From `createOutline`. An empty outline shows an icon. */
  outline: string;
  size?: number;
}

export function TrackThumbnail({outline, size = 76}: TrackThumbnailProps): ReactElement {
  return (
    <ThumbnailFrame aria-hidden testID="track-thumbnail" size={size}>
      {outline === '' ? (
        <RouteIcon size={size / 2.5} strokeWidth={1.6} color={colors.outline} />
      ) : (
        <Svg
          width={size}
          height={size}
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Path
            d={outline}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </ThumbnailFrame>
  );
}
