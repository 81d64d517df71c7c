import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSession} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Logo} from '../../components/illustrations/Logo';
import {Fill} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';

/** Shown while the account opens, and if it cannot. */
export function LaunchScreen({hasFailed}: {hasFailed: boolean}): ReactElement {
  const session = useSession();
  return (
    <Screen>
      {hasFailed ? (
        <EmptyState
          icon={HardDrive}
          title="Your data could not be opened"
          message="Nothing was changed or lost. Try again, and if that does not help, restart your phone or update Roostline.">
          <Button label="Try again" onPress={session.restore} />
        </EmptyState>
      ) : (
        <Fill style={styles.centered}>
          <Logo size={120} />
        </Fill>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({centered: {justifyContent: 'center'}});
