import {MAX_PHOTOS_PER_RECORD} from '@roostline/core/records/fields';
import Camera from 'lucide-react-native/icons/camera';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../theme';
import {PhotoThumbnail} from './PhotoThumbnail';
import {PhotoViewer} from './PhotoViewer';
import {usePhotoPicker} from './usePhotoPicker';

const THUMBNAIL_WIDTH = 100;

interface PhotoListFieldProps {
  photoUrls: string[];
  onChange: (photoUrls: string[]) => void;
}

export function PhotoListField({photoUrls, onChange}: PhotoListFieldProps): ReactElement {
  const picker = usePhotoPicker(photoUrl => onChange([...photoUrls, photoUrl]));
  const [viewedIndex, setViewedIndex] = useState<number>();
  const isFull = photoUrls.length >= MAX_PHOTOS_PER_RECORD;
  const countText = `${photoUrls.length} of ${MAX_PHOTOS_PER_RECORD}`;
  return (
    <FieldFrame
      label="Photos"
      hint={isFull ? `${countText}. Remove one to add another.` : countText}>
      <Row isWrapping>
        {photoUrls.map((photoUrl, index) => (
          <Touchable
            key={photoUrl}
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}>
            <PhotoThumbnail
              photoUrl={photoUrl}
              label={`Photo ${index + 1}`}
              width={THUMBNAIL_WIDTH}
            />
          </Touchable>
        ))}
        {!isFull && (
          <Touchable onPress={picker.open} style={styles.addButton}>
            <Camera size={22} color={colors.accent} />
            <Text variant="captionStrong" color="accent">
              Add photo
            </Text>
          </Touchable>
        )}
      </Row>
      {picker.sheet}
      <PhotoViewer
        photoUrls={photoUrls}
        index={viewedIndex}
        onChangeIndex={setViewedIndex}
        onRemove={removedUrl => onChange(photoUrls.filter(photoUrl => photoUrl !== removedUrl))}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  addButton: {
    minWidth: THUMBNAIL_WIDTH,
    minHeight: THUMBNAIL_WIDTH * 0.75,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
