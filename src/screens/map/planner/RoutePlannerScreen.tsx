import CloudOff from 'lucide-react-native/icons/cloud-off';
import {type ReactElement, useCallback} from 'react';
import {useAccount} from '../../../account/useAccount';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {describeError} from '../../../components/feedback/toast';
import {useAsyncValue} from '../../../components/hooks/useAsyncValue';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {openPlanner} from '../../../routes/planner/openPlanner';
import {PlannerEditor} from './PlannerEditor';

export function RoutePlannerScreen({route: {params}}: ScreenProps<'RoutePlanner'>): ReactElement {
  const account = useAccount();
  const routeId = params?.routeId;
  const result = useAsyncValue(
    useCallback(
      () => openPlanner(account, account.routes.plannerDrafts, routeId),
      [account, routeId],
    ),
  );

  if (result.status === 'loaded') {
    return (
      <PlannerEditor planner={result.value} routeId={routeId} initialViewport={params?.viewport} />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Route planner" />}>
      {result.status === 'loading' ? (
        <LoadingState message="Opening the planner…" />
      ) : (
        <EmptyState
          icon={CloudOff}
          title="This route is not on this phone yet"
          message={describeError(result.error)}>
          <Button label="Try again" onPress={result.reload} />
        </EmptyState>
      )}
    </Screen>
  );
}
