import {getShortBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import {useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useActiveBikes} from '../../../garage/hooks';
import {selectLastUsedBike} from '../../../garage/selectors';
import {useRecord} from '../../../store/hooks';

export interface BikeTabs {
  bike?: Bike;
  tabs: {value: string; label: string}[];
  selectBike: (bikeId: string) => void;
}

/** Adds the year where two bikes have the same name. */
function getTabLabel(bike: Bike, bikes: readonly Bike[]): string {
  const name = getShortBikeName(bike);
  const isAmbiguous = bikes.some(other => other !== bike && getShortBikeName(other) === name);
  return isAmbiguous ? `${name} ${bike.year}` : name;
}

/**
 * Starts on `requestedBikeId`, else the bike being ridden, else the one ridden last. That bike is
 * the first tab, so it is never scrolled out of view.
 */
export function useBikeTabs(requestedBikeId: string | undefined): BikeTabs {
  const {recorder, store} = useAccount();
  const [initialId] = useState(
    () =>
      requestedBikeId ??
      recorder.ride.getSnapshot()?.bikeId ??
      selectLastUsedBike(store.getState())?.id,
  );
  const [selectedId, selectBike] = useState(initialId);
  const initialBike = useRecord('bikes', initialId);
  const otherBikes = useActiveBikes().filter(bike => bike.id !== initialId);
  const bikes = initialBike ? [initialBike, ...otherBikes] : otherBikes;
  return {
    bike: bikes.find(bike => bike.id === selectedId) ?? bikes[0],
    tabs: bikes.map(bike => ({value: bike.id, label: getTabLabel(bike, bikes)})),
    selectBike,
  };
}
