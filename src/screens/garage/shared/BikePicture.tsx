import type {Bike} from '@roostline/core/records/garage';
import type {ReactElement} from 'react';
import {BikeIllustration} from '../../../components/illustrations/BikeIllustration';
import {getMakeColor} from '../../../theme/bikeColors';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';

interface BikePictureProps {
  bike: Pick<Bike, 'make' | 'photoUrl'>;
  width: number;
}

/** The bike's photo, or an illustration in the colour of its make. */
export function BikePicture({bike, width}: BikePictureProps): ReactElement {
  return (
    <PhotoThumbnail
      photoUrl={bike.photoUrl}
      label="Bike photo"
      width={width}
      fallback={<BikeIllustration width={width * 0.88} color={getMakeColor(bike.make)} />}
    />
  );
}
