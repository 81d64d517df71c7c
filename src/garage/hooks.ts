import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import type {HourLedger} from '@roostline/core/garage/hourLedger';
import type {Bike} from '@roostline/core/records/garage';
import {shallowEqual} from 'react-redux';
import {useToday} from '../components/hooks/useClock';
import {useAppSelector} from '../store/hooks';
import {
  selectActiveBikes,
  selectActiveSummaries,
  selectBikeSummary,
  selectHourLedger,
} from './selectors';

export function useActiveBikes(): readonly Bike[] {
  return useAppSelector(selectActiveBikes);
}

export function useHourLedger(bikeId: string | undefined): HourLedger | undefined {
  return useAppSelector(state => selectHourLedger(state, bikeId));
}

export function useBikeSummary(bikeId: string | undefined): BikeSummary | undefined {
  const today = useToday();
  return useAppSelector(state => selectBikeSummary(state, bikeId, today));
}

export function useActiveSummaries(): BikeSummary[] {
  const today = useToday();
  return useAppSelector(state => selectActiveSummaries(state, today), shallowEqual);
}
