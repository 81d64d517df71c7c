import {type HourLedger, toLifetimeTenths} from '../garage/hourLedger';
import {toHours} from '../garage/tenths';
import type {Bike} from '../records/garage';
import type {TireSetup} from '../records/parts';
import type {TirePosition} from './tireModel';

export interface TireFitting {
  setup: TireSetup;
  /** Ridden until the next fitting, or until now for the current tire. */
  hours: number;
}

export interface WheelHistory {
  current?: TireFitting;
  /** Newest first. */
  earlier: TireFitting[];
  /** The mean of the earlier tires that were ridden. */
  averageLifeHours?: number;
}

export function getBikeTireSize(
  bike: Pick<Bike, 'frontTireSize' | 'rearTireSize'>,
  position: TirePosition,
): string {
  return position === 'front' ? bike.frontTireSize : bike.rearTireSize;
}

/** Returns the setups of one wheel, newest first. The first is the tire on the bike. */
export function listWheelSetups(setups: readonly TireSetup[], position: TirePosition): TireSetup[] {
  const getCreationMs = (setup: TireSetup): number =>
    Date.parse(setup.createdAt ?? setup.updatedAt);
  return setups
    .filter(setup => setup.position === position)
    .sort(
      (first, second) =>
        Date.parse(second.fittedAt) - Date.parse(first.fittedAt) ||
        getCreationMs(second) - getCreationMs(first),
    );
}

export function buildWheelHistory(
  ledger: HourLedger,
  setups: readonly TireSetup[],
  position: TirePosition,
): WheelHistory {
  const getFittedTenths = ({fittedHours, fittedAt, meterId}: TireSetup): number =>
    toLifetimeTenths(ledger, {hours: fittedHours, date: fittedAt, meterId});
  const wheelSetups = listWheelSetups(setups, position);
  const [current, ...earlier] = wheelSetups.map((setup, index) => {
    const nextSetup = wheelSetups[index - 1];
    const endTenths = nextSetup ? getFittedTenths(nextSetup) : ledger.latestEntry.lifetimeTenths;
    return {setup, hours: toHours(Math.max(0, endTenths - getFittedTenths(setup)))};
  });
  const lifeHours = earlier.map(fitting => fitting.hours).filter(hours => hours > 0);
  const totalHours = lifeHours.reduce((sum, hours) => sum + hours, 0);
  return {
    current,
    earlier,
    averageLifeHours: lifeHours.length > 0 ? totalHours / lifeHours.length : undefined,
  };
}
