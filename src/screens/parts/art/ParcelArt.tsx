import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../../theme';
import {illustrationColors} from '../../../theme/illustration';

/** A parcel with a check mark. */
export function ParcelArt({size}: {size: number}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Circle cx={60} cy={60} r={58} fill={colors.card} />
      <Path d="M60 22l34 17-34 17-34-17Z" fill={illustrationColors.plate} />
      <Path d="M26 39l34 17v42L26 80Z" fill={illustrationColors.metal} />
      <Path d="M94 39L60 56v42l34-18Z" fill={illustrationColors.tire} />
      <Path d="M72 28l10 5-34 17v15l-10-5V45Z" fill={colors.accent} />
      <Circle cx={92} cy={88} r={19} fill={colors.ok} stroke={colors.card} strokeWidth={4} />
      <Path
        d="M84 88l6 6 11-12"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
