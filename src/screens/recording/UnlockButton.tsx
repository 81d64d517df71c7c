import Lock from 'lucide-react-native/icons/lock';
import {type ReactElement, useState} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme';

// Longer than a splash of mud or a knock from a branch.
const HOLD_DURATION_MS = 1000;

export function UnlockButton({onUnlock}: {onUnlock: () => void}): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  const width = progress.interpolate({inputRange: [0, 1], outputRange: ['0%', '100%']});

  // `onLongPress` is cancelled by 10 points of movement, less than a glove slips on a running bike.
  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start(({finished}) => finished && onUnlock());
  }

  return (
    <Touchable
      onPressIn={startProgress}
      onPressOut={() => progress.setValue(0)}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={() => onUnlock()}
      style={styles.button}>
      <Animated.View style={[styles.progress, {width}]} />
      <Lock size={20} color={colors.accent} />
      <Text variant="subheading" selectable={false}>
        Hold to unlock
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.ridingTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  progress: {position: 'absolute', bottom: 0, left: 0, height: 6, backgroundColor: colors.accent},
});
