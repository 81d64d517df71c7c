import type {BikeSetup} from '@roostline/core/records/pitCard';
import type {TireSetupDraft} from '@roostline/core/tires/fittingForm';
import {listWheelSetups} from '@roostline/core/tires/tireHistory';
import {selectCurrentSetup} from '../pitCard/selectors';
import {saveRecord} from '../store/records/edits';
import {selectBikeRecords} from '../store/records/selectors';
import type {AppThunk, RootState} from '../store/rootReducer';

/**
 * The bike's current setup, if its pressure overrides that of `tire`. It never overrides an earlier
 * tire's.
 */
export function selectPressureSetup(state: RootState, tire: TireSetupDraft): BikeSetup | undefined {
  const {id, bikeId, position} = tire;
  const bikeSetup = selectCurrentSetup(state, bikeId);
  const [, ...earlierTires] = listWheelSetups(
    selectBikeRecords(state, 'tireSetups', bikeId),
    position,
  );
  const hasPressure = bikeSetup?.[`${position}PressureBar`] !== undefined;
  return hasPressure && !earlierTires.some(earlier => earlier.id === id) ? bikeSetup : undefined;
}

/**
 * Also writes a changed pressure to the setup that overrides it, so that screens show what was
 * saved.
 */
export function saveTire(tire: TireSetupDraft): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveRecord('tireSetups', tire));
    const bikeSetup = selectPressureSetup(getState(), tire);
    const field = `${tire.position}PressureBar` as const;
    if (bikeSetup && !tire.hasMousse && bikeSetup[field] !== tire.pressureBar) {
      dispatch(saveRecord('bikeSetups', {...bikeSetup, [field]: tire.pressureBar}));
    }
  };
}
