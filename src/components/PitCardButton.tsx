import {useNavigation} from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import type {ReactElement} from 'react';
import {IconButton, type IconButtonProps} from './IconButton';

export function PitCardButton(
  props: Pick<IconButtonProps, 'backgroundColor' | 'isLarge'>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={IdCard}
      label="Pit card"
      color="accent"
      onPress={() => navigation.navigate('PitCard')}
      {...props}
    />
  );
}
