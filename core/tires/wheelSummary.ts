import type {Bike} from '../records/garage';
import type {TireSetup} from '../records/parts';
import type {BikeSetup} from '../records/pitCard';
import {joinDetails} from '../text/joinDetails';
import type {Formatter} from '../units/createFormatter';
import {getBikeTireSize, listWheelSetups} from './tireHistory';
import type {TirePosition} from './tireModel';

export interface WheelSummary {
  /** The fitted tire's size, else the bike's. Empty if neither is known. */
  size: string;
  /** Undefined for a mousse. */
  pressureBar?: number;
  /** The name of the bike's current setup, if the pressure comes from it. */
  pressureSetupName?: string;
  /** `0.9 bar` or `mousse`. */
  inflation?: string;
  /** `90/90-21 · 0.9 bar`. */
  text: string;
}

interface WheelRecords {
  bike: Bike | undefined;
  setups: readonly TireSetup[];
  bikeSetup: BikeSetup | undefined;
}

/** A pressure in the bike's current setup takes precedence over the one noted at fitting. */
export function summarizeWheel(
  {bike, setups, bikeSetup}: WheelRecords,
  position: TirePosition,
  {formatQuantity}: Formatter,
): WheelSummary {
  const [setup] = listWheelSetups(setups, position);
  const size = setup?.size ?? (bike ? getBikeTireSize(bike, position) : '');
  if (setup?.hasMousse) {
    return {size, inflation: 'mousse', text: joinDetails(size, 'mousse')};
  }
  const setupPressureBar = bikeSetup?.[`${position}PressureBar`];
  const pressureBar = setupPressureBar ?? setup?.pressureBar;
  const inflation =
    pressureBar === undefined ? undefined : formatQuantity('pressureBar', pressureBar).text;
  return {
    size,
    pressureBar,
    pressureSetupName: setupPressureBar === undefined ? undefined : bikeSetup?.name,
    inflation,
    text: joinDetails(size, inflation) || 'not set',
  };
}
