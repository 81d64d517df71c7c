import type {ReactElement, ReactNode} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {BikeShapes} from '../../components/illustrations/BikeIllustration';
import {colors} from '../../theme';

const TRAIL = 'M52 196C70 160 104 178 122 146S110 84 158 84 204 132 236 112 262 72 268 58';
const SERVICE_BARS = [
  {color: colors.danger, length: 208},
  {color: colors.warning, length: 176},
  {color: colors.ok, length: 84},
];

function Picture({children}: {children: ReactNode}): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 320 250"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Rect width={320} height={250} rx={30} fill={colors.card} />
      {children}
    </Svg>
  );
}

export function RidePicture(): ReactElement {
  return (
    <Picture>
      <G fill="none" stroke={colors.divider} strokeWidth={1.5}>
        <Path d="M0 120C40 130 70 100 72 66S110 14 130 0M0 90C26 96 44 78 46 54S70 12 84 0M0 152C54 156 92 120 98 78S170 30 184 0" />
        <Path d="M140 250C140 200 170 150 220 152S290 130 320 104M176 250C176 210 196 180 230 180S292 166 320 146M212 250C214 224 228 208 250 208S296 198 320 186" />
      </G>
      <Path d={TRAIL} fill="none" stroke={colors.inset} strokeWidth={14} />
      <Path d={TRAIL} fill="none" stroke={colors.accent} strokeWidth={7} />
      <G stroke={colors.inset} strokeWidth={4}>
        <Circle cx={52} cy={196} r={11} fill={colors.ok} />
        <Circle cx={268} cy={54} r={23} fill={colors.accent} />
        <Path
          d="M265 44 259 50 265 56M259 50H271A6.5 6.5 0 0 1 271 63H266"
          fill="none"
          strokeWidth={3}
        />
      </G>
      <Circle cx={140} cy={87} r={21} fill={colors.inset} stroke={colors.text} strokeWidth={3} />
      <Path d="M135 80V94M145 80V94" stroke={colors.text} strokeWidth={4} />
      <Rect x={150} y={166} width={148} height={62} rx={15} fill={colors.inset} />
      <Path
        d="M164 208 174 186 182 198 192 180 202 194 208 214H232L240 190 250 200 260 180 270 196 284 184"
        fill="none"
        stroke={colors.info}
        strokeWidth={3}
      />
    </Picture>
  );
}

export function GaragePicture(): ReactElement {
  return (
    <Picture>
      <G transform="translate(46 8) scale(0.95)" strokeLinecap="butt">
        <BikeShapes color={colors.accent} />
      </G>
      {SERVICE_BARS.map(({color, length}, index) => (
        <G key={color} transform={`translate(44 ${176 + index * 23})`} strokeWidth={9}>
          <Circle r={7} fill={color} />
          <Path d="M24 0H232" stroke={colors.inset} />
          <Path d={`M24 0h${length}`} stroke={color} />
        </G>
      ))}
    </Picture>
  );
}

export function OfflinePicture(): ReactElement {
  return (
    <Picture>
      <Circle cx={250} cy={62} r={26} fill={colors.warning} />
      <Path d="M0 150 66 72 112 124 172 58 250 140 286 106 320 136V220H0Z" fill={colors.divider} />
      <Path
        d="M0 220C90 236 200 190 320 164V220A30 30 0 0 1 290 250H30A30 30 0 0 1 0 220Z"
        fill={colors.inset}
      />
      <Path
        d="M84 212Q62 196 36 196M82 200Q66 176 44 168M30 162h.1M22 196h.1M58 152h.1"
        fill="none"
        stroke={colors.warning}
        strokeWidth={5}
      />
      <G transform="translate(50 116) rotate(-17) scale(0.8)" strokeLinecap="butt">
        <BikeShapes color={colors.accent} />
      </G>
      <Path d="M30 52V48M40 52V41M50 52V34M60 52V27" stroke={colors.outline} strokeWidth={6} />
      <Path d="M28 26 64 56" stroke={colors.text} strokeWidth={4} />
    </Picture>
  );
}
