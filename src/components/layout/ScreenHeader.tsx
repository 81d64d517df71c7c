import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Row} from './Row';

export interface ScreenHeaderProps {
  title: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({title, actions}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <Text role="heading" variant="heading" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.screen, paddingVertical: spacing.sm},
  title: {flex: 1},
  actions: {minWidth: sizes.target, justifyContent: 'flex-end'},
});
