import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {Text} from '../Text';

export function LoadingState({message}: {message: string}): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={message} />
      <Text color="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
