import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import {IconButton, type IconButtonProps} from '../IconButton';

/** A round control that floats over a map. */
export function MapButton(props: IconButtonProps): ReactElement {
  return <IconButton backgroundColor="background" {...props} />;
}

export function MapBackButton({isLarge}: Pick<IconButtonProps, 'isLarge'>): ReactElement {
  const navigation = useNavigation();
  return (
    <MapButton icon={ChevronLeft} label="Back" isLarge={isLarge} onPress={navigation.goBack} />
  );
}
