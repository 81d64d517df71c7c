import {GpxError} from '@roostline/core/gpx/gpxError';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ProgressBar} from '../../../components/ProgressBar';
import {useImportGpx} from './useImportGpx';

export const importHeader = <ScreenHeader title="Import GPX" />;

export function ImportProgress({title, fraction}: {title: string; fraction: number}): ReactElement {
  return (
    <Screen header={importHeader}>
      <EmptyState icon={FileDown} title={title} message="A long ride takes a few seconds.">
        <ProgressBar label={title} fraction={fraction} trackColor="card" />
      </EmptyState>
    </Screen>
  );
}

interface ImportFailureProps {
  error: unknown;
  /** Shown when the fault is not in the file's contents. */
  fallbackMessage: string;
}

export function ImportFailure({error, fallbackMessage}: ImportFailureProps): ReactElement {
  const importGpx = useImportGpx();
  return (
    <Screen header={importHeader}>
      <EmptyState
        icon={FileX}
        title="Can’t import this file"
        message={error instanceof GpxError ? error.message : fallbackMessage}>
        <Button label="Choose another file" onPress={importGpx} />
      </EmptyState>
    </Screen>
  );
}
