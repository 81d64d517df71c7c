import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {Card} from '../../../components/Card';
import {Deferred} from '../../../components/Deferred';
import {BikeShapes} from '../../../components/illustrations/BikeIllustration';
import {Text} from '../../../components/Text';
import {colors} from '../../../theme';

export function SagInstructions(): ReactElement {
  return (
    <Card>
      <Svg aria-hidden width="100%" height={130} viewBox="0 0 240 150">
        <Deferred>
          <BikeShapes color={colors.info} />
        </Deferred>
        <Path d="M46 42V108" stroke={colors.inset} strokeWidth={10} />
        <Path d="M46 42V108" stroke={colors.accent} strokeWidth={5} />
        {[42, 108].map(y => (
          <Circle
            key={y}
            cx={46}
            cy={y}
            r={7}
            fill={colors.accent}
            stroke={colors.inset}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      <Text color="muted" align="center">
        Measure from the rear axle to one mark on the fender above it, three times.
      </Text>
    </Card>
  );
}
