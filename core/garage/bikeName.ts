import type {Bike} from '../records/garage';

export const BIKE_TYPE_LABELS: Record<Bike['type'], string> = {
  motocross: 'Motocross',
  enduro: 'Enduro',
  other: 'Other',
};

/** `KTM 300 EXC`. */
export function getModelName(bike: Bike): string {
  return `${bike.make} ${bike.model}`;
}

/** The nickname, else make and model. */
export function getBikeName(bike: Bike): string {
  return bike.nickname || getModelName(bike);
}

/** The nickname, else the model: for chips and tabs. */
export function getShortBikeName(bike: Bike): string {
  return bike.nickname || bike.model;
}

/** The line under the name: `2024 · Enduro · 2T`, or `2024 KTM 300 EXC · 2T` under a nickname. */
export function describeBike(bike: Bike): string {
  if (bike.nickname) {
    return `${bike.year} ${getModelName(bike)} · ${bike.stroke}`;
  }
  const category = bike.type === 'other' ? `${bike.engineCc} cc` : BIKE_TYPE_LABELS[bike.type];
  return `${bike.year} · ${category} · ${bike.stroke}`;
}
