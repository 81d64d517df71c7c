import type {TireSetup} from '@roostline/core/records/parts';
import {getBikeTireSize, listWheelSetups} from '@roostline/core/tires/tireHistory';
import type {TireModel, TirePosition} from '@roostline/core/tires/tireModel';
import {formatPartName} from '@roostline/core/catalogue/part';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {useFormatter} from '../../../account/useSettings';
import {useTireCatalogue} from '../../../parts/hooks';
import {useBikeRecords, useRecord} from '../../../store/hooks';
import {joinDetails} from '../labels';

export interface WheelSummary {
  /** The fitted tire's size, else the bike's. Empty if neither is known. */
  size: string;
  name?: string;
  /** `0.9 bar` or `mousse`. */
  inflation?: string;
  /** `90/90-21 · 0.9 bar`. */
  text: string;
}

export function formatInflation(setup: TireSetup, formatter: Formatter): string | undefined {
  if (setup.hasMousse) {
    return 'mousse';
  }
  return setup.pressureBar === undefined
    ? undefined
    : formatter.formatQuantity('pressureBar', setup.pressureBar).text;
}

/** A setup written through the API may have only a `tireModelId`. */
function addModelFacts(setup: TireSetup, models: TireModel[]): TireSetup {
  const model = setup.tireName ? undefined : models.find(({id}) => id === setup.tireModelId);
  return model ? {terrain: model.terrain[0], ...setup, tireName: formatPartName(model)} : setup;
}

export function useTireSetups(bikeId: string): TireSetup[] {
  const models = useTireCatalogue()?.tires ?? [];
  return useBikeRecords('tireSetups', bikeId).map(setup => addModelFacts(setup, models));
}

export function useTireSummary(bikeId: string): Record<TirePosition, WheelSummary> {
  const bike = useRecord('bikes', bikeId);
  const setups = useTireSetups(bikeId);
  const formatter = useFormatter();

  function summarizeWheel(position: TirePosition): WheelSummary {
    const [setup] = listWheelSetups(setups, position);
    const size = setup?.size ?? (bike ? getBikeTireSize(bike, position) : '');
    const inflation = setup && formatInflation(setup, formatter);
    return {
      size,
      name: setup?.tireName,
      inflation,
      text: joinDetails(size, inflation) || 'not set',
    };
  }

  return {front: summarizeWheel('front'), rear: summarizeWheel('rear')};
}
