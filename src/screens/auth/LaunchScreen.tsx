import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SessionState} from '../../account/createSession';
import {useSession} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Logo} from '../../components/illustrations/Logo';
import {Fill} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

/** Shown while the account opens, and if it cannot. */
export function LaunchScreen({state}: {state: SessionState}): ReactElement {
  const session = useSession();
  return (
    <Screen>
      {state.status === 'unreadable' ? (
        <EmptyState
          icon={HardDrive}
          title="Your data could not be opened"
          message="Nothing was changed or lost. Try again, and if that does not help, restart your phone or update Roostline.">
          <Button label="Try again" onPress={session.restore} />
        </EmptyState>
      ) : (
        <Fill style={styles.centered}>
          <Logo size={120} />
          {state.status === 'loading' && state.recoveryFraction !== undefined && (
            <View style={styles.recovery}>
              <Text variant="subheading" align="center">
                Recovering your ride…
              </Text>
              <ProgressBar
                label="Recovering your ride"
                fraction={state.recoveryFraction}
                trackColor="card"
              />
            </View>
          )}
        </Fill>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  // Out of the layout flow, so that the logo stays where the splash screen drew it.
  recovery: {
    position: 'absolute',
    top: '50%',
    marginTop: 84,
    width: 240,
    gap: spacing.md,
  },
});
