import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors} from '../../theme';
import {Text} from '../Text';

export const PIN_SIZE = 30;

export interface MapPinProps {
  icon?: LucideIcon;
  /** One or two characters, in place of an icon. */
  text?: string;
  backgroundColor?: ColorName;
}

/** The round content of a `MapMarker`. Give a pressable marker a `size` of 48. */
export function MapPin({
  icon: Icon,
  text,
  backgroundColor = 'background',
}: MapPinProps): ReactElement {
  const color = backgroundColor === 'background' ? 'text' : 'background';
  return (
    <View
      style={[styles.pin, {backgroundColor: colors[backgroundColor], borderColor: colors[color]}]}>
      {Icon ? (
        <Icon size={16} strokeWidth={2.4} color={colors[color]} />
      ) : (
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
  },
});
