import type {Bike} from '@roostline/core/records/garage';
import {getBikeTireSize, listWheelSetups} from '@roostline/core/tires/tireHistory';
import type {Terrain, TirePosition, TireUse} from '@roostline/core/tires/tireModel';
import {useState} from 'react';
import {useActiveBikes} from '../../../garage/hooks';
import {useBikeRecords, useRecord} from '../../../store/hooks';
import type {PartsParams} from '../params';

interface MatcherValues {
  position: TirePosition;
  sizeText: string;
  terrain: Terrain;
  use: TireUse | 'any';
  includesEquivalents: boolean;
}

export interface MatcherForm extends MatcherValues {
  bike: Bike | undefined;
  setValues: (changes: Partial<MatcherValues>) => void;
  /** Both reset the size to the bike's. */
  selectPosition: (position: TirePosition) => void;
  selectBike: (bikeId: string) => void;
}

/** Every value that the rider has not set is derived from the bike. */
export function useMatcherForm(params: PartsParams['TireMatcher']): MatcherForm {
  const [edits, setEdits] = useState<Partial<MatcherValues> & {bikeId?: string}>(params);
  const [firstBike] = useActiveBikes();
  const bike = useRecord('bikes', edits.bikeId) ?? firstBike;
  const position = edits.position ?? 'rear';
  const [fittedSetup] = listWheelSetups(useBikeRecords('tireSetups', bike?.id ?? ''), position);
  const bikeSize = (bike && getBikeTireSize(bike, position)) || fittedSetup?.size;
  const bikeUse = bike && bike.type !== 'other' ? bike.type : 'any';
  return {
    bike,
    position,
    sizeText: edits.sizeText ?? bikeSize ?? '',
    terrain: edits.terrain ?? fittedSetup?.terrain ?? 'intermediate',
    use: edits.use ?? bikeUse,
    includesEquivalents: edits.includesEquivalents ?? false,
    setValues: changes => setEdits({...edits, ...changes}),
    selectPosition(newPosition) {
      if (newPosition !== position) {
        setEdits({...edits, position: newPosition, sizeText: bike ? undefined : edits.sizeText});
      }
    },
    selectBike: bikeId => setEdits({...edits, bikeId, sizeText: undefined, use: undefined}),
  };
}
