import type {TireSetup} from '@roostline/core/records/parts';
import type {TireModel, TirePosition} from '@roostline/core/tires/tireModel';
import {formatPartName} from '@roostline/core/catalogue/part';
import {type WheelSummary, summarizeWheel} from '@roostline/core/tires/wheelSummary';
import {useFormatter} from '../../../account/useSettings';
import {useTireCatalogue} from '../../../parts/hooks';
import {selectCurrentSetup} from '../../../pitCard/selectors';
import {useAppSelector, useBikeRecords, useRecord} from '../../../store/hooks';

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
  const bikeSetup = useAppSelector(state => selectCurrentSetup(state, bikeId));
  const formatter = useFormatter();
  const records = {bike, setups, bikeSetup};
  return {
    front: summarizeWheel(records, 'front', formatter),
    rear: summarizeWheel(records, 'rear', formatter),
  };
}
