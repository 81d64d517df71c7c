import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fill, Row} from '../../../components/layout/Row';
import {usePhotoPicker} from '../photos/usePhotoPicker';
import {BikePicture} from '../shared/BikePicture';
import type {BikeForm} from './useBikeForm';

export function BikePhotoField({control}: Pick<BikeForm, 'control'>): ReactElement {
  const {field} = useController({control, name: 'photoUrl'});
  const make = useWatch({control, name: 'make'});
  const picker = usePhotoPicker(field.onChange);
  const hasPhoto = field.value !== '';
  return (
    <Card>
      <Row gap="md">
        <BikePicture bike={{make, photoUrl: field.value}} width={132} />
        <Fill>
          <Button
            variant="pill"
            icon={Camera}
            label={hasPhoto ? 'Change' : 'Add photo'}
            accessibilityLabel={hasPhoto ? 'Change photo' : undefined}
            onPress={picker.open}
          />
          {hasPhoto && (
            <Button variant="link" label="Remove photo" onPress={() => field.onChange('')} />
          )}
        </Fill>
      </Row>
      {picker.sheet}
    </Card>
  );
}
