import {SIGN_IN_CODE_LENGTH} from '@roostline/core/api/auth';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {useSession} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {describeError, showToast} from '../../components/feedback/toast';
import {FieldError, inputBoxStyle} from '../../components/forms/FieldFrame';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useNow} from '../../components/hooks/useClock';
import {Row} from '../../components/layout/Row';
import {Text} from '../../components/Text';
import {useDevices} from '../../device/devices';
import {colors, spacing} from '../../theme';
import {SignInLayout} from './SignInLayout';

const RESEND_DELAY_SEC = 30;

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail?: () => void;
}): ReactElement {
  const session = useSession();
  const {clock} = useDevices();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const resendInSec = RESEND_DELAY_SEC - Math.max(0, Math.floor((useNow(500) - sentAt) / 1000));

  const showError = (cause: unknown): void => setError(describeError(cause));
  const verify = useAsyncAction((digits: string) => session.verifyCode(email, digits), showError);
  const resend = useAsyncAction(async () => {
    await session.requestCode(email);
    setSentAt(clock.now());
    changeCode('');
    showToast('A new code is on its way');
  }, showError);

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setError(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      void verify.run(digits);
    }
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) {
      void verify.run(code);
    } else {
      setError('Enter all six digits');
    }
  }

  return (
    <SignInLayout
      title="Check your e-mail"
      message={`We sent a code to ${email}`}
      footer={<Button label="Sign in" isBusy={verify.isRunning} onPress={submitCode} />}>
      <CodeField
        aria-label="Code"
        value={code}
        onChangeText={changeCode}
        cellCount={SIGN_IN_CODE_LENGTH}
        // Leaves room for the spaces in a pasted code.
        maxLength={SIGN_IN_CODE_LENGTH * 3}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        rootStyle={styles.cells}
        textInputStyle={styles.hiddenInput}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            style={[
              inputBoxStyle,
              styles.cell,
              isFocused && styles.focusedCell,
              error !== undefined && styles.invalidCell,
            ]}>
            <Text variant="figure">{symbol}</Text>
          </View>
        )}
      />
      {error !== undefined && <FieldError message={error} />}
      <Row isWrapping style={styles.actions}>
        {resendInSec > 0 ? (
          <Text color="muted">Resend code in {resendInSec} s</Text>
        ) : (
          <Button
            variant="pill"
            label="Resend code"
            isBusy={resend.isRunning}
            onPress={resend.run}
          />
        )}
        {onChangeEmail && <Button variant="link" label="Change e-mail" onPress={onChangeEmail} />}
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  hiddenInput: {color: colors.transparent},
  cells: {gap: spacing.sm},
  cell: {flex: 1, justifyContent: 'center', paddingHorizontal: 0},
  focusedCell: {borderColor: colors.accent},
  invalidCell: {borderColor: colors.danger},
  actions: {justifyContent: 'space-between'},
});
