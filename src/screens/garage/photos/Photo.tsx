import ImageOff from 'lucide-react-native/icons/image-off';
import {type ReactElement, type ReactNode, useCallback, useEffect, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useAsyncValue} from '../../../components/hooks/useAsyncValue';
import {useDevices} from '../../../device/devices';
import {findPhotoSource} from '../../../photos/photoSource';
import {colors} from '../../../theme';

/** The second attempt covers an expired token, and a file that its upload has just moved. */
const MAX_ATTEMPTS = 2;
const RETRY_DELAY_MS = 30_000;

export interface PhotoProps {
  photoUrl: string;
  label: string;
  fit?: 'cover' | 'contain';
  /** Shown while the photo cannot be loaded. */
  fallback?: ReactNode;
}

function PhotoLoader({
  photoUrl,
  label,
  fit = 'cover',
  fallback = <ImageOff size={24} color={colors.muted} />,
  onRetry,
}: PhotoProps & {onRetry: () => void}): ReactNode {
  const account = useAccount();
  const {ImageView, isOnline} = useDevices();
  const [failureCount, setFailureCount] = useState(0);
  const isRetry = failureCount > 0;
  const source = useAsyncValue(
    useCallback(() => findPhotoSource(account, photoUrl, isRetry), [account, photoUrl, isRetry]),
  );
  const hasFailed = source.status === 'failed' || failureCount >= MAX_ATTEMPTS;

  // A record reaches other phones before its photo is uploaded, so a failure may be temporary.
  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const timeout = isOnline.getSnapshot() ? setTimeout(onRetry, RETRY_DELAY_MS) : undefined;
    const unsubscribe = isOnline.subscribe(onRetry);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [hasFailed, isOnline, onRetry]);

  if (hasFailed) {
    return fallback;
  }
  return (
    source.status === 'loaded' && (
      <ImageView
        source={source.value}
        label={label}
        fit={fit}
        onError={() => setFailureCount(failureCount + 1)}
      />
    )
  );
}

/** Fills its parent with a record's photo, from this phone or from the server. */
export function Photo(props: PhotoProps): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  const retryLoading = useCallback(() => setRetryCount(count => count + 1), []);
  return <PhotoLoader key={props.photoUrl + retryCount} onRetry={retryLoading} {...props} />;
}
