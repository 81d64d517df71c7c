import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Overlay} from '../../../components/feedback/Overlay';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, spacing} from '../../../theme';
import {Photo} from './Photo';

interface PhotoViewerProps {
  photoUrls: readonly string[];
  /** Undefined closes the viewer. */
  index: number | undefined;
  onChangeIndex: (index: number | undefined) => void;
  onRemove?: (photoUrl: string) => void;
}

export function PhotoViewer({
  photoUrls,
  index = -1,
  onChangeIndex,
  onRemove,
}: PhotoViewerProps): ReactElement {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const photoUrl = photoUrls[index];
  const title = photoUrls.length > 1 ? `Photo ${index + 1} of ${photoUrls.length}` : 'Photo';
  const closeViewer = (): void => onChangeIndex(undefined);
  return (
    <Overlay
      label="Photo viewer"
      position="center"
      isVisible={photoUrl !== undefined}
      onClose={closeViewer}>
      <View
        style={[
          styles.viewer,
          {paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left},
        ]}>
        {photoUrl !== undefined && (
          <>
            <Row style={styles.toolbar}>
              <IconButton icon={X} label="Close" onPress={closeViewer} />
              <Fill>
                <Text role="heading" variant="subheading" numberOfLines={1}>
                  {title}
                </Text>
              </Fill>
              {photoUrls.length > 1 && (
                <>
                  <IconButton
                    icon={ChevronLeft}
                    label="Previous photo"
                    isDisabled={index === 0}
                    onPress={() => onChangeIndex(index - 1)}
                  />
                  <IconButton
                    icon={ChevronRight}
                    label="Next photo"
                    isDisabled={index === photoUrls.length - 1}
                    onPress={() => onChangeIndex(index + 1)}
                  />
                </>
              )}
              {onRemove && (
                <IconButton
                  icon={Trash}
                  color="danger"
                  label="Remove photo"
                  onPress={() => {
                    closeViewer();
                    onRemove(photoUrl);
                  }}
                />
              )}
            </Row>
            <Fill style={styles.photo}>
              <Photo
                photoUrl={photoUrl}
                label={title}
                fit="contain"
                fallback={
                  <Text color="muted" align="center">
                    This photo is not on this phone yet. It loads when there is a connection.
                  </Text>
                }
              />
            </Fill>
          </>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, alignSelf: 'stretch', backgroundColor: colors.backdrop},
  toolbar: {padding: spacing.md},
  photo: {alignItems: 'center', justifyContent: 'center'},
});
