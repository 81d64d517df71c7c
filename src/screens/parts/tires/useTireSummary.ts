import type {TireSetup} from '@roostline/core/records/parts';
import {joinDetails} from '@roostline/core/text/joinDetails';
import {getBikeTireSize, listWheelSetups} from '@roostline/core/tires/tireHistory';
import type {TireModel, TirePosition} from '@roostline/core/tires/tireModel';
import {formatPartName} from '@roostline/core/catalogue/part';
import {useFormatter} from '../../../account/useSettings';
import {useTireCatalogue} from '../../../parts/hooks';
import {selectCurrentSetup} from '../../../pitCard/selectors';
import {useAppSelector, useBikeRecords, useRecord} from '../../../store/hooks';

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

/** A setup written through the API may have only a `tireModelId`. */
function addModelFacts(setup: TireSetup, models: TireModel[]): TireSetup {
  const model = setup.tireName ? undefined : models.find(({id}) => id === setup.tireModelId);
  return model ? {terrain: model.terrain[0], ...setup, tireName: formatPartName(model)} : setup;
}

export function useTireSetups(bikeId: string): TireSetup[] {
  const models = useTireCatalogue()?.tires ?? [];
  return useBikeRecords('tireSetups', bikeId).map(setup => addModelFacts(setup, models));
}

/** A pressure in the bike's current setup takes precedence over the one noted at fitting. */
export function useTireSummary(bikeId: string): Record<TirePosition, WheelSummary> {
  const bike = useRecord('bikes', bikeId);
  const setups = useTireSetups(bikeId);
  const bikeSetup = useAppSelector(state => selectCurrentSetup(state, bikeId));
  const {formatQuantity} = useFormatter();

  function summarizeWheel(position: TirePosition): WheelSummary {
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

  return {front: summarizeWheel('front'), rear: summarizeWheel('rear')};
}
