import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {Notice} from '../../components/feedback/Notice';
import {useObservable} from '../../store/useObservable';
import {LocationNotice} from './LocationNotice';

/** Shows the most urgent problem with the recording, if there is one. */
export function RideNotice({isTouchLocked}: {isTouchLocked: boolean}): ReactElement {
  const {recorder} = useAccount();
  const isStorageFailing = useObservable(recorder.isStorageFailing);
  const hasBackgroundFailed = useObservable(recorder.hasBackgroundFailed);
  if (isStorageFailing) {
    return (
      <Notice
        tone="danger"
        message="Storage is full. Free some space before you quit Roostline."
        style={styles.notice}
      />
    );
  }
  if (hasBackgroundFailed) {
    return (
      <Notice
        tone="warning"
        message="Your phone won’t record in the background. Keep Roostline on screen."
        style={styles.notice}
      />
    );
  }
  return <LocationNotice style={[styles.notice, isTouchLocked && styles.locked]} />;
}

const styles = StyleSheet.create({
  notice: {alignSelf: 'stretch'},
  locked: {pointerEvents: 'none'},
});
