import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Fill, Row} from '../../components/layout/Row';
import {Text} from '../../components/Text';
import {type ColorName, colors, radii, spacing} from '../../theme';

export interface Topic {
  icon: LucideIcon;
  title: string;
  text: string;
}

export interface TopicListProps {
  topics: Topic[];
  iconColor?: ColorName;
}

/** A card of short explanations, each with an icon and a heading. */
export function TopicList({topics, iconColor = 'accent'}: TopicListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {topics.map(({icon: Icon, title, text}) => (
        <Row key={title} gap="md" style={styles.row}>
          <View style={styles.iconBox}>
            <Icon size={22} color={colors[iconColor]} />
          </View>
          <Fill>
            <Text role="heading" aria-level={2} variant="subheading">
              {title}
            </Text>
            <Text color="muted">{text}</Text>
          </Fill>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  row: {alignItems: 'flex-start'},
  iconBox: {padding: 10, borderRadius: radii.small, backgroundColor: colors.inset},
});
