import type {ReactElement} from 'react';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {TrackPlaceholder} from './TrackPlaceholder';
import type {TrackState} from './useRideTrack';

export function TrackPlaceholderScreen({
  title,
  state,
}: {
  title: string;
  state: TrackState;
}): ReactElement {
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={title} />}>
      <TrackPlaceholder state={state} />
    </Screen>
  );
}
