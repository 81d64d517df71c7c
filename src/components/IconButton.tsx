import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, sizes} from '../theme';
import {createTokenStyles} from './createTokenStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Use `background` over a map. */
  backgroundColor?: ColorName;
  /** 64 points, for use while riding. */
  isLarge?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  backgroundColor = 'card',
  isLarge,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, backgroundStyles[backgroundColor]]}>
      <Icon size={isLarge ? 26 : 22} color={colors[color]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const backgroundStyles = createTokenStyles(colors, backgroundColor => ({backgroundColor}));

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.ridingTarget / 2,
  },
  large: {width: sizes.ridingTarget, height: sizes.ridingTarget},
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
});
