import type {ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {colors} from '../../../theme';

const EMPTY_LEVEL_Y = 100;
const FULL_LEVEL_Y = 24;
const OUTLINE = 'M6 8H76V100Q76 112 64 112H30Q18 112 18 100V24Z';

/** A decoration whose oil level follows `fraction`, clamped to 1. */
export function MeasuringJug({fraction}: {fraction: number}): ReactElement {
  const levelY = EMPTY_LEVEL_Y - Math.min(1, fraction) * (EMPTY_LEVEL_Y - FULL_LEVEL_Y);
  return (
    <Svg aria-hidden width={100} height={120}>
      <Path d={OUTLINE} fill={colors.inset} />
      {fraction > 0 && (
        <Path d={`M23 ${levelY}H71V100Q71 107 64 107H30Q23 107 23 100Z`} fill={colors.accent} />
      )}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M19 32H38M19 47H31M19 62H38M19 77H31M19 92H38"
          stroke={colors.outline}
          strokeWidth={2}
        />
        <Path
          d={`${OUTLINE}M76 26H86Q95 26 95 36V68Q95 80 76 86`}
          stroke={colors.muted}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  );
}
