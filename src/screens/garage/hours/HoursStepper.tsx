import type {LucideIcon} from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {inputBoxStyle} from '../../../components/forms/FieldFrame';
import {textInputProps, textInputStyle} from '../../../components/forms/TextField';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useDevices} from '../../../device/devices';
import {colors, fonts, radii, sizes, spacing, typography} from '../../../theme';

const STEP_HOURS = 0.1;
const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;
/** Longer text needs the smaller font to fit a 360-point screen. */
const MAX_LARGE_TEXT_LENGTH = 5;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly while held. */
function StepButton({icon: Icon, label, onStep}: StepButtonProps): ReactElement {
  const {alerts} = useDevices();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    const interval = isHeld ? setInterval(() => repeatStep(), REPEAT_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [isHeld]);
  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPressIn={() => alerts.playHaptic()}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.stepButton}>
      <Icon size={30} color={colors.text} />
    </Touchable>
  );
}

export interface HoursStepperProps {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onAddHours: (hours: number) => void;
  onSubmit: () => void;
}

export function HoursStepper({
  text,
  isInvalid,
  onChangeText,
  onAddHours,
  onSubmit,
}: HoursStepperProps): ReactElement {
  return (
    <Row>
      <StepButton icon={Minus} label="0.1 hours less" onStep={() => onAddHours(-STEP_HOURS)} />
      <View style={[inputBoxStyle, styles.box, isInvalid && styles.invalid]}>
        <TextInput
          {...textInputProps}
          aria-label="Meter reading"
          inputMode="decimal"
          maxLength={10}
          maxFontSizeMultiplier={1}
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          style={[
            textInputStyle,
            styles.input,
            text.length > MAX_LARGE_TEXT_LENGTH && styles.longInput,
          ]}
        />
        <Text variant="heading" color="muted" maxFontSizeMultiplier={1}>
          h
        </Text>
      </View>
      <StepButton icon={Plus} label="0.1 hours more" onStep={() => onAddHours(STEP_HOURS)} />
    </Row>
  );
}

const CONTROL_HEIGHT = 72;

const styles = StyleSheet.create({
  stepButton: {
    width: sizes.ridingTarget,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  box: {
    flex: 1,
    height: CONTROL_HEIGHT,
    gap: 0,
    paddingLeft: spacing.xl,
    borderColor: colors.accent,
  },
  invalid: {borderColor: colors.danger},
  input: {
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: typography.figureLarge.fontSize,
  },
  longInput: {fontSize: typography.title.fontSize},
});
