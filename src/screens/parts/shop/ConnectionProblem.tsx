import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {ApiError} from '../../../api/ApiError';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {describeError} from '../../../components/feedback/toast';

const OFFLINE_TITLE = 'Parts need a connection';

interface ConnectionProblemProps {
  /** Undefined when the phone itself reports that it is offline. */
  error?: unknown;
  onRetry?: () => void;
}

function isOffline(error: unknown): boolean {
  return error === undefined || (error instanceof ApiError && error.kind === 'unreachable');
}

/** Replaces content that could not be loaded. */
export function ConnectionProblem({error, onRetry}: ConnectionProblemProps): ReactElement {
  const retryButton = onRetry && <Button variant="outline" label="Try again" onPress={onRetry} />;
  return isOffline(error) ? (
    <EmptyState
      icon={WifiOff}
      title={OFFLINE_TITLE}
      message="Search and order once you have signal again. Your cart is kept.">
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState icon={CloudAlert} title="That did not load" message={describeError(error)}>
      {retryButton}
    </EmptyState>
  );
}

/** Accompanies content that is stored on the phone. */
export function ConnectionNotice({error, onRetry}: ConnectionProblemProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={isOffline(error) ? WifiOff : CloudAlert}
      message={isOffline(error) ? OFFLINE_TITLE : describeError(error)}
      action={onRetry && {label: 'Try again', onPress: onRetry}}
    />
  );
}
