import {type ReactElement, memo} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../theme';
import {illustrationColors} from '../../theme/illustration';
import {Drawing} from './Drawing';

const {tire, metal, engine, engineShade, seat, plate} = illustrationColors;
const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 150;

function Wheel({
  x,
  y,
  radius,
  tireWidth,
}: {
  x: number;
  y: number;
  radius: number;
  tireWidth: number;
}): ReactElement {
  const rimRadius = radius - tireWidth;
  const spokes = Array.from({length: 7}, (_, index) => {
    const offsetX = Math.cos((index * Math.PI) / 7) * rimRadius;
    const offsetY = Math.sin((index * Math.PI) / 7) * rimRadius;
    return `M${x - offsetX} ${y - offsetY}L${x + offsetX} ${y + offsetY}`;
  });
  const knobLength = (Math.PI * radius) / 24;
  return (
    <G fill="none">
      <Path d={spokes.join('')} stroke={engine} strokeWidth={0.9} />
      <Circle
        cx={x}
        cy={y}
        r={radius}
        stroke={tire}
        strokeWidth={5}
        strokeDasharray={[knobLength, knobLength]}
      />
      <Circle cx={x} cy={y} r={radius - tireWidth / 2} stroke={tire} strokeWidth={tireWidth} />
      <Circle cx={x} cy={y} r={rimRadius} stroke={engineShade} strokeWidth={2.5} />
      <Circle cx={x} cy={y} r={11} stroke={metal} strokeWidth={3} />
    </G>
  );
}

/** The bike's shapes in a 240 × 150 box, for use inside a larger drawing. */
export function BikeShapes({color}: {color: string}): ReactElement {
  return (
    <G strokeLinejoin="round">
      <Wheel x={46} y={108} radius={37} tireWidth={9} />
      <Wheel x={194} y={106} radius={39} tireWidth={7} />
      <G fill="none" strokeLinecap="round">
        <Path d="M92 96 101 62" stroke={color} strokeWidth={7} />
        <Path d="M46 108 102 98" stroke={metal} strokeWidth={8} />
        <Path d="M160 42 145 84 138 108H108L100 92 108 62" stroke={engineShade} strokeWidth={6} />
        <Path d="M106 84 118 80 120 66 138 68 137 84 142 92 135 106H110L104 98Z" fill={engine} />
        <Circle cx={120} cy={94} r={8} fill={metal} />
        <Path d="M138 74Q154 74 150 84T120 80L70 60" stroke={metal} strokeWidth={4} />
        <Path d="M36 52 68 61" stroke={metal} strokeWidth={10} />
        <Path d="M180 76 194 106" stroke={plate} strokeWidth={7} />
        <Path d="M159 31 180 76" stroke={metal} strokeWidth={7} />
        <Path d="M159 30 154 17 143 15" stroke={metal} strokeWidth={4} />
        <Path d="M137 14 146 15.5" stroke={engine} strokeWidth={6} />
      </G>
      <Path d="M8 31Q40 33 70 42L116 47 104 76 84 70 58 51Q32 43 8 31Z" fill={color} />
      <Path d="M52 44 98 51 90 69 72 66Z" fill={plate} />
      <Path d="M104 49 134 33Q146 30 156 38L163 50 146 60 138 76 122 63 100 66Z" fill={color} />
      <Path d="M120 54 154 43 157 48 136 58Z" fill={plate} />
      <Path d="M48 35Q52 31 62 33 100 41 134 30L138 35Q120 50 100 49 70 45 48 35Z" fill={seat} />
      <Path d="M156 62Q162 47 182 45 208 42 228 54 204 50 184 54 168 56 156 62Z" fill={color} />
      <Path d="M162 22 169 23 180 44 170 46Z" fill={plate} />
    </G>
  );
}

export const BikeIllustration = memo(function BikeIllustrationView({
  width,
  color = colors.accent,
}: {
  width: number;
  color?: string;
}): ReactElement {
  return (
    <Drawing
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <BikeShapes color={color} />
    </Drawing>
  );
});
