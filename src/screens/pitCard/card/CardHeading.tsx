import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {type ColorName, colors, spacing} from '../../../theme';

export interface CardHeadingProps {
  icon: LucideIcon;
  title: string;
  color?: ColorName;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

export function CardHeading({icon: Icon, title, color, action}: CardHeadingProps): ReactElement {
  return (
    <Row>
      <Icon size={20} color={colors[color ?? 'accent']} />
      <Text role="heading" aria-level={2} variant="subheading" color={color} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  action: {marginVertical: -spacing.md, marginRight: -spacing.sm},
});
