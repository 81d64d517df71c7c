import type {Units} from '../records/settings';

export interface DisplayUnit {
  symbol: string;
  /** Size of one display unit in the stored unit. */
  size: number;
  decimals: number;
}

/** Keys name the stored unit: records are always metric. */
export const displayUnits = {
  distanceM: {
    metric: {symbol: 'km', size: 1000, decimals: 1},
    imperial: {symbol: 'mi', size: 1609.344, decimals: 1},
  },
  lengthM: {
    metric: {symbol: 'm', size: 1, decimals: 0},
    imperial: {symbol: 'ft', size: 0.3048, decimals: 0},
  },
  lengthMm: {
    metric: {symbol: 'mm', size: 1, decimals: 0},
    imperial: {symbol: 'in', size: 25.4, decimals: 2},
  },
  speedKph: {
    metric: {symbol: 'km/h', size: 1, decimals: 0},
    imperial: {symbol: 'mph', size: 1.609344, decimals: 0},
  },
  pressureBar: {
    metric: {symbol: 'bar', size: 1, decimals: 2},
    imperial: {symbol: 'psi', size: 0.0689475729, decimals: 1},
  },
  fuelL: {
    metric: {symbol: 'L', size: 1, decimals: 1},
    imperial: {symbol: 'US gal', size: 3.785411784, decimals: 2},
  },
  oilL: {
    metric: {symbol: 'L', size: 1, decimals: 2},
    imperial: {symbol: 'US qt', size: 0.946352946, decimals: 2},
  },
  volumeMl: {
    metric: {symbol: 'ml', size: 1, decimals: 0},
    imperial: {symbol: 'fl oz', size: 29.5735295625, decimals: 1},
  },
  torqueNm: {
    metric: {symbol: 'Nm', size: 1, decimals: 1},
    imperial: {symbol: 'lb-ft', size: 1.3558179483, decimals: 1},
  },
} satisfies Record<string, Record<Units, DisplayUnit>>;

export type Quantity = keyof typeof displayUnits;
