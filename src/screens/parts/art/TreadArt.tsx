import type {Terrain} from '@roostline/core/tires/tireModel';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {type ReactElement, memo} from 'react';
import {Path, Rect} from 'react-native-svg';
import {Drawing} from '../../../components/illustrations/Drawing';
import {illustrationColors} from '../../../theme/illustration';
import {terrainColors} from '../../../theme/terrainColors';
import {buildKnobRows} from './treadGeometry';

const {metal, engineShade} = illustrationColors;
const getKnobRows = weakMapMemoize(buildKnobRows);

const GROUND_PATHS: Record<Terrain, string> = {
  hard: 'M6 90H94V96H6ZM11 90l3-7 7-1 4 8ZM78 90l3-5 6 1 2 4Z',
  intermediate: 'M5 96Q14 84 30 89T70 89T95 96Z',
  soft: 'M4 96Q10 80 22 83Q34 90 50 88T78 83Q90 80 96 96Z',
  sand: 'M2 96Q14 72 28 82T60 86T84 80Q92 84 98 96Z',
  mud: 'M4 96Q4 88 14 88L9 74Q18 78 24 86Q50 90 76 86Q82 76 92 72L86 88Q96 88 96 96Z',
};

export const TreadArt = memo(function TreadArtView({
  terrain,
  size,
}: {
  terrain: Terrain;
  size: number;
}): ReactElement {
  return (
    <Drawing width={size} height={size} viewBox="0 0 100 100">
      <Rect x={27} y={6} width={46} height={86} rx={21} ry={19} fill={engineShade} />
      {getKnobRows(terrain).map(({path, opacity}) => (
        <Path
          key={path}
          d={path}
          fill={metal}
          stroke={metal}
          strokeWidth={1.2}
          strokeLinejoin="round"
          opacity={opacity}
        />
      ))}
      <Path d={GROUND_PATHS[terrain]} fill={terrainColors[terrain]} />
    </Drawing>
  );
});
