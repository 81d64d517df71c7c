import Flag from 'lucide-react-native/icons/flag';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {useActionAfterClose} from '../../components/hooks/useActionAfterClose';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout/Row';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {sizes, spacing} from '../../theme';
import {useFinishRide} from './useFinishRide';

export interface RideControlsProps {
  isRecording: boolean;
  onLock: () => void;
}

export function RideControls({isRecording, onLock}: RideControlsProps): ReactElement {
  const {recorder, devices} = useAccount();
  const finishRide = useFinishRide();
  const [isConfirming, setIsConfirming] = useState(false);
  const {closeAndRun, runPendingAction} = useActionAfterClose(() => setIsConfirming(false));

  function togglePause(): void {
    devices.alerts.playHaptic();
    if (isRecording) {
      recorder.pauseRide();
    } else {
      recorder.resumeRide();
    }
  }

  return (
    <View>
      {finishRide.isRunning ? (
        <View style={styles.saving}>
          <Text variant="subheading">Saving your ride…</Text>
          <ProgressBar label="Saving your ride" fraction={finishRide.fraction} trackColor="card" />
        </View>
      ) : (
        <DoubleTapGuard actionKey={isRecording ? 'pause' : 'resume'}>
          <Row>
            <Button
              label={isRecording ? 'Pause' : 'Resume'}
              icon={isRecording ? Pause : Play}
              isLarge
              onPress={togglePause}
              style={styles.button}
            />
            <Button
              label="Stop"
              icon={Square}
              variant="outline"
              isLarge
              onPress={() => setIsConfirming(true)}
              style={styles.button}
            />
            <IconButton icon={LockOpen} label="Lock touch" isLarge onPress={onLock} />
          </Row>
        </DoubleTapGuard>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        icon={Flag}
        title="Finish this ride?"
        message="It is saved on your phone, and syncs when you have a connection."
        confirmLabel="Finish ride"
        cancelLabel="Keep riding"
        isLarge
        onConfirm={() => closeAndRun(finishRide.run)}
        onClosed={runPendingAction}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: spacing.xs},
  saving: {minHeight: sizes.ridingTarget, justifyContent: 'center', gap: spacing.sm},
});
