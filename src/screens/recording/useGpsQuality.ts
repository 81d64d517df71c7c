import {useAccount} from '../../account/useAccount';
import {useNow} from '../../components/hooks/useClock';
import {type GpsQuality, rateGpsQuality} from '../../recording/gpsQuality';
import {usePosition} from '../../recording/usePosition';

/** Re-renders with each fix, and every second without one. */
export function useGpsQuality(): {quality: GpsQuality; accuracyM?: number} {
  const {position} = useAccount().recorder;
  const fix = usePosition();
  useNow(1000);
  return {quality: rateGpsQuality(fix, position.getFixAgeMs()), accuracyM: fix?.accuracyM};
}
