import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {Text} from '../Text';

export interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The empty, offline and error states of a screen or list. */
export function EmptyState({
  title,
  message,
  icon: Icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, useIsLandscape() && styles.landscape]}>
      {illustration}
      {Icon && (
        <View style={styles.iconCircle}>
          <Icon size={40} color={colors.accent} strokeWidth={1.6} />
        </View>
      )}
      <View style={styles.body}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  landscape: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.xl,
  },
  iconCircle: {padding: spacing.xl, borderRadius: 48, backgroundColor: colors.card},
  body: {width: '100%', maxWidth: 320, gap: spacing.sm},
  message: {marginBottom: spacing.sm},
});
