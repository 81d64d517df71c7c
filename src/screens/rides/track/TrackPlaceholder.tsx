import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {describeError} from '../../../components/feedback/toast';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useObservable} from '../../../store/useObservable';
import {colors, spacing} from '../../../theme';
import type {TrackState} from './useRideTrack';

function TrackProgress({progress}: Pick<TrackState, 'progress'>): ReactElement {
  const fraction = useObservable(progress);
  return (
    <>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <Text color="muted">Loading the track</Text>
      <View style={styles.progress}>
        {fraction > 0 && <ProgressBar label="Analysing the track" fraction={fraction} />}
      </View>
    </>
  );
}

function TrackProblem({status, error, reload}: TrackState): ReactElement {
  const Icon = status === 'failed' ? CloudOff : CloudUpload;
  return (
    <>
      <Icon size={28} strokeWidth={1.6} color={colors.accent} />
      <Text variant="bodyStrong" align="center">
        The track isn’t on this phone yet
      </Text>
      <Text variant="caption" color="muted" align="center">
        {status === 'failed'
          ? describeError(error)
          : 'Open Roostline on the phone that recorded it, so the upload can finish.'}
      </Text>
      <Button variant="link" label="Try again" onPress={reload} />
    </>
  );
}

/** Stands where the map would be while the track is loading or unavailable. */
export function TrackPlaceholder({state}: {state: TrackState}): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {state.status === 'loading' ? (
        <TrackProgress progress={state.progress} />
      ) : (
        <TrackProblem {...state} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  progress: {width: 160, height: 6},
});
