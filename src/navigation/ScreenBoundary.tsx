import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Button} from '../components/Button';
import {EmptyState} from '../components/feedback/EmptyState';
import {Screen} from '../components/layout/Screen';

function CrashFallback({resetErrorBoundary}: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="This screen hit a problem"
        message="Your data is safe, and a ride being recorded keeps recording.">
        {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
        <Button variant="outline" label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Confines a rendering error to one screen. */
export function ScreenBoundary({children}: {children: ReactNode}): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}
