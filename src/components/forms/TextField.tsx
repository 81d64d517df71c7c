import {type ReactElement, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, type TextStyle, View} from 'react-native';
import {colors, fonts, spacing} from '../../theme';
import {Text} from '../Text';
import {FieldFrame, type FieldFrameProps, inputBoxStyle} from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** Shown after the text. */
  unit?: string;
  ref?: Ref<TextInput>;
}

/** Appearance shared by every text input. The surrounding box shows the focus. */
export const textInputProps = {
  placeholderTextColor: colors.muted,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  disableFullscreenUI: true,
} satisfies TextInputProps;

export const textInputStyle: TextStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingVertical: spacing.md,
  paddingHorizontal: 0,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function TextField({
  label,
  hint,
  error,
  style,
  unit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[inputBoxStyle, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          // iOS brings a multiline field above the keyboard only if it grows instead of scrolling.
          scrollEnabled={false}
          {...textInputProps}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[textInputStyle, inputProps.multiline && styles.multiline]}
        />
        {unit !== undefined && <Text color="muted">{unit}</Text>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});
