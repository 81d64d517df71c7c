import type {TaskGuide} from '@roostline/core/garage/guidance/taskGuides';
import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/layout/Divider';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, spacing} from '../../../theme';

interface GuideSectionProps {
  icon: LucideIcon;
  title: string;
  lines: string[];
}

function GuideSection({icon: Icon, title, lines}: GuideSectionProps): ReactElement {
  return (
    <Row gap="md" style={styles.topAligned}>
      <Icon size={20} color={colors.accent} />
      <Fill>
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {title}
        </Text>
        {lines.map(line => (
          <Row key={line} style={styles.topAligned}>
            {lines.length > 1 && (
              <Text aria-hidden color="muted">
                •
              </Text>
            )}
            <Text color="muted" style={styles.line}>
              {line}
            </Text>
          </Row>
        ))}
      </Fill>
    </Row>
  );
}

export function TaskGuideCard({guide}: {guide: TaskGuide}): ReactElement {
  return (
    <Card style={styles.card}>
      <GuideSection icon={Lightbulb} title="Why it matters" lines={[guide.reason]} />
      <GuideSection icon={Eye} title="Signs it is due" lines={guide.signs} />
      <GuideSection icon={Wrench} title="Have ready" lines={guide.supplies} />
      <GuideSection icon={Clock} title="Rough time" lines={[guide.duration]} />
      <Divider />
      <Text variant="caption" color="muted">
        General guidance. Take intervals, quantities and torques from your owner’s manual.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  topAligned: {alignItems: 'flex-start'},
  line: {flex: 1},
});
