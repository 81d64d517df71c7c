import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {LOGO_SIZE, logoStrokes} from '../../assets/logo';

export function Logo({size}: {size: number}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      {logoStrokes.map(({path, width, color}) => (
        <Path key={path} d={path} stroke={color} strokeWidth={width} />
      ))}
    </Svg>
  );
}
