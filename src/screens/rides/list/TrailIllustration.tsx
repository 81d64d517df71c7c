import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../../theme';

/** A trail that climbs to a flag. */
export function TrailIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={240} height={150} viewBox="0 0 240 150">
        <Circle cx={54} cy={40} r={15} fill={colors.divider} />
        <G strokeWidth={10} strokeLinejoin="round">
          <Path d="M130 140 190 70l44 70Z" fill={colors.field} stroke={colors.field} />
          <Path d="M6 140 62 78l56 62Z" fill={colors.field} stroke={colors.field} />
          <Path d="M48 140 136 38l76 102Z" fill={colors.divider} stroke={colors.divider} />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M82 132c34 2 86-2 82-16s-62-8-58-24 44-8 42-20-18-12-12-30"
            stroke={colors.accent}
            strokeWidth={4.5}
            strokeDasharray="9 9"
          />
          <Path d="M136 34V6" stroke={colors.text} strokeWidth={3} />
        </G>
        <Path d="M138 5l22 8-22 8Z" fill={colors.accent} />
        <Circle
          cx={78}
          cy={132}
          r={7}
          fill={colors.ok}
          stroke={colors.background}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
