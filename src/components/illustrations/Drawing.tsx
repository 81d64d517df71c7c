import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {Deferred} from '../Deferred';

interface DrawingProps {
  width: number;
  height: number;
  viewBox: string;
  children: ReactNode;
}

/** A decorative SVG. Each shape is a native view, so the shapes mount after the first frame. */
export function Drawing({width, height, ...svgProps}: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={{width, height}}>
      <Deferred>
        <Svg width={width} height={height} {...svgProps} />
      </Deferred>
    </View>
  );
}
