import type {BikeSetup} from '../records/pitCard';
import type {Formatter} from '../units/createFormatter';
import {SETUP_FIELDS, SETUP_FIELD_NAMES, formatSetupField} from './setupFields';

export interface ComparisonRow {
  label: string;
  firstText?: string;
  secondText?: string;
  isDifferent: boolean;
}

/**
 * Lists the fields set in either setup. Displayed text is compared, so rounding noise from a unit
 * conversion is no difference.
 */
export function compareSetups(
  first: BikeSetup,
  second: BikeSetup,
  formatter: Formatter,
): ComparisonRow[] {
  return SETUP_FIELD_NAMES.flatMap(field => {
    const firstText = formatSetupField(first, field, formatter);
    const secondText = formatSetupField(second, field, formatter);
    const {label} = SETUP_FIELDS[field];
    return firstText || secondText
      ? {label, firstText, secondText, isDifferent: firstText !== secondText}
      : [];
  });
}

function computeDriveRatio({frontTeeth, rearTeeth}: BikeSetup): number | undefined {
  return frontTeeth && rearTeeth ? rearTeeth / frontTeeth : undefined;
}

/** Says how `second` is geared relative to `first`; undefined if they are equal or incomplete. */
export function describeGearingChange(first: BikeSetup, second: BikeSetup): string | undefined {
  const firstRatio = computeDriveRatio(first);
  const secondRatio = computeDriveRatio(second);
  if (!firstRatio || !secondRatio || firstRatio === secondRatio) {
    return undefined;
  }
  const percent = (Math.abs(secondRatio / firstRatio - 1) * 100).toFixed(1);
  return secondRatio > firstRatio
    ? `${second.name} is geared ${percent}% shorter: more drive, less top speed.`
    : `${second.name} is geared ${percent}% taller: more top speed, less drive.`;
}
