import type {Category} from '@roostline/core/catalogue/categories';
import type {Terrain} from '@roostline/core/tires/tireModel';
import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {Drawing} from '../../../components/illustrations/Drawing';
import {ThumbnailFrame} from '../../../components/ThumbnailFrame';
import {CATEGORY_SHAPES} from './categoryShapes';
import {findPartShapes} from './partShapes';
import {TreadArt} from './TreadArt';

interface PartPictureProps {
  category?: Category;
  name?: string;
  /** Selects a tire's tread. */
  terrain?: Terrain;
  size: number;
}

/** The drawing of a part or category, in a square frame. */
export function PartPicture({
  category = 'workshop',
  name = '',
  terrain = 'intermediate',
  size,
}: PartPictureProps): ReactElement {
  return (
    <ThumbnailFrame size={size}>
      {category === 'tires' ? (
        <TreadArt terrain={terrain} size={size * 0.88} />
      ) : (
        <Drawing width={size * 0.78} height={size * 0.78} viewBox="0 0 64 64">
          {(findPartShapes(name) ?? CATEGORY_SHAPES[category]).map((shape, index) => (
            <Path key={index} strokeLinejoin="round" {...shape} />
          ))}
        </Drawing>
      )}
    </ThumbnailFrame>
  );
}
