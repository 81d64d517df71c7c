import RouteOff from 'lucide-react-native/icons/route-off';
import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';

export function MissingRoute(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Route" />}>
      <EmptyState
        icon={RouteOff}
        title="This route was deleted"
        message="Go back to see your other routes."
      />
    </Screen>
  );
}
