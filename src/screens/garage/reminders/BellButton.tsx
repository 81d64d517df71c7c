import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {IconButton} from '../../../components/IconButton';
import {selectUnreadReminders} from '../../../reminders/selectors';
import {useAppSelector} from '../../../store/hooks';

export function BellButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadReminders).length;
  return (
    <IconButton
      icon={Bell}
      label="Reminders"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
