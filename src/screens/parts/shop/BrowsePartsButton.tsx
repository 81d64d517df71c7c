import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';

export function BrowsePartsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Browse parts"
      onPress={() => navigation.navigate('Tabs', {screen: 'Parts'}, {pop: true})}
    />
  );
}
