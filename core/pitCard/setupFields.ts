import type {BikeSetup} from '../records/pitCard';
import type {Quantity} from '../units/conversions';
import type {Formatter} from '../units/createFormatter';

export type SetupField = Exclude<
  keyof BikeSetup,
  'id' | 'updatedAt' | 'bikeId' | 'name' | 'activatedAt'
>;

/** A number is either a `quantity` or a count of `unitNames`. A field with neither is text. */
export interface SetupFieldDescription {
  label: string;
  quantity?: Quantity;
  unitNames?: readonly [singular: string, plural: string];
}

const CLICKS = ['click', 'clicks'] as const;
const TEETH = ['tooth', 'teeth'] as const;

/** In display order. */
export const SETUP_FIELDS: Record<SetupField, SetupFieldDescription> = {
  frontTeeth: {label: 'Front sprocket', unitNames: TEETH},
  rearTeeth: {label: 'Rear sprocket', unitNames: TEETH},
  jetting: {label: 'Jetting or map'},
  forkCompression: {label: 'Fork compression', unitNames: CLICKS},
  forkRebound: {label: 'Fork rebound', unitNames: CLICKS},
  forkAirBar: {label: 'Fork air', quantity: 'pressureBar'},
  forkHeightMm: {label: 'Fork height', quantity: 'lengthMm'},
  shockCompression: {label: 'Shock low-speed', unitNames: CLICKS},
  shockHighSpeedTurns: {label: 'Shock high-speed', unitNames: ['turn', 'turns']},
  shockRebound: {label: 'Shock rebound', unitNames: CLICKS},
  riderSagMm: {label: 'Rider sag', quantity: 'lengthMm'},
  staticSagMm: {label: 'Static sag', quantity: 'lengthMm'},
  frontPressureBar: {label: 'Front pressure', quantity: 'pressureBar'},
  rearPressureBar: {label: 'Rear pressure', quantity: 'pressureBar'},
  notes: {label: 'Notes'},
};

export const SETUP_FIELD_NAMES = Object.keys(SETUP_FIELDS) as SetupField[];

export function formatSetupField(
  setup: BikeSetup,
  field: SetupField,
  formatter: Formatter,
): string | undefined {
  const value = setup[field];
  const {quantity, unitNames} = SETUP_FIELDS[field];
  if (typeof value !== 'number') {
    return value;
  }
  return quantity
    ? formatter.formatQuantity(quantity, value).text
    : unitNames && formatter.formatCount(value, ...unitNames);
}

/** `13 / 50`, with a dash for a sprocket that is not set. */
export function formatGearing({frontTeeth, rearTeeth}: BikeSetup): string | undefined {
  return frontTeeth || rearTeeth ? `${frontTeeth ?? '–'} / ${rearTeeth ?? '–'}` : undefined;
}
