import {getBikeSpecId} from '@roostline/core/records/pitCard';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {showToast} from '../../../components/feedback/toast';
import {selectBikeSpec} from '../../../pitCard/selectors';
import {useAppDispatch, useAppSelector, useRecord} from '../../../store/hooks';
import {saveRecord} from '../../../store/records/edits';

/** Offers to store `premixRatio` in the bike's details, unless it is there already. */
export function SaveRatioButton({
  bikeId,
  premixRatio,
}: {
  bikeId: string;
  premixRatio: number;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const bike = useRecord('bikes', bikeId);
  const spec = useAppSelector(state => selectBikeSpec(state, bikeId));
  // A save before the first pull would replace the details on the server.
  const hasCompletedPull = useAppSelector(state => state.records.hasCompletedPull);
  if (!bike || !hasCompletedPull || spec?.premixRatio === premixRatio) {
    return null;
  }

  function saveRatio(): void {
    dispatch(
      saveRecord('bikeSpecs', {
        id: getBikeSpecId(bikeId),
        bikeId,
        torques: [],
        ...spec,
        premixRatio,
      }),
    );
    showToast('Ratio saved to your Pit card');
  }

  return (
    <Button variant="pill" label={`Save ${premixRatio}:1 for this bike`} onPress={saveRatio} />
  );
}
