import type {RideEvent} from '@roostline/core/records/rides';
import type {ReactElement} from 'react';
import {SegmentedTabs} from '../../../components/SegmentedTabs';
import type {RideView} from '../track/useRideView';
import {EventList} from './EventList';
import {LapsCard} from './LapsCard';
import {SplitsCard} from './SplitsCard';

/** `times` shows laps if the ride has any, else splits. */
export type BreakdownTab = RideEvent['kind'] | 'times';

interface BreakdownProps {
  view: RideView;
  /** Undefined until the rider chooses. */
  chosenTab: BreakdownTab | undefined;
  onTabChange: (tab: BreakdownTab) => void;
}

/** Laps come first on a circuit; otherwise the first tab that has something to show. */
function getDefaultTab(lapCount: number, stopCount: number, turnaroundCount: number): BreakdownTab {
  if (lapCount > 0 || stopCount + turnaroundCount === 0) {
    return 'times';
  }
  return stopCount > 0 ? 'stop' : 'turnaround';
}

export function Breakdown({view, chosenTab, onTabChange}: BreakdownProps): ReactElement {
  const analysis = view.track?.analysis;
  const lapCount = analysis?.laps.length ?? view.ride.lapCount;
  const stopCount = view.events.filter(event => event.kind === 'stop').length;
  const turnaroundCount = view.events.length - stopCount;
  const tab = chosenTab ?? getDefaultTab(lapCount, stopCount, turnaroundCount);
  const times =
    analysis && lapCount > 0 ? (
      <LapsCard view={view} analysis={analysis} />
    ) : (
      <SplitsCard view={view} />
    );

  return (
    <>
      <SegmentedTabs
        options={[
          {value: 'stop', label: `Stops ${stopCount}`},
          {value: 'turnaround', label: `Turnarounds ${turnaroundCount}`},
          {value: 'times', label: lapCount > 0 ? `Laps ${lapCount}` : 'Splits'},
        ]}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'times' ? times : <EventList key={tab} view={view} kind={tab} />}
    </>
  );
}
