import {StackActions, useNavigation} from '@react-navigation/native';
import type {GpxItem} from '@roostline/core/gpx/gpxItem';
import {type ReactElement, useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {showToast} from '../../../components/feedback/toast';
import {useAsyncValue} from '../../../components/hooks/useAsyncValue';
import type {PickedFile} from '../../../device/pickers';
import {type ImportResult, importGpxItems, readGpxFile} from '../../../gpx/importGpx';
import type {ScreenProps} from '../../../navigation/params';
import {ImportFailure, ImportProgress} from './ImportStatus';
import {describeResults} from './importText';
import {ItemChooser} from './ItemChooser';

function ItemsImport({items}: {items: GpxItem[]}): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [progress, setProgress] = useState(0);
  const importing = useAsyncValue(
    useCallback(
      signal => importGpxItems(account, items, {signal, onProgress: setProgress}),
      [account, items],
    ),
  );
  const finishedResults = importing.status === 'loaded' ? importing.value : undefined;

  const showResults = useEffectEvent((results: ImportResult[]) => {
    const [first] = results;
    const isAllNew = results.every(result => result.status === 'imported');
    showToast(describeResults(results, formatter), {tone: isAllNew ? 'ok' : 'info'});
    if (results.length > 1 || !first || first.status === 'unusable') {
      navigation.goBack();
    } else if (first.kind === 'ride') {
      navigation.dispatch(StackActions.replace('RideDetail', {rideId: first.id}));
    } else {
      navigation.dispatch(StackActions.replace('RouteDetail', {routeId: first.id}));
    }
  });
  useEffect(() => finishedResults && showResults(finishedResults), [finishedResults]);

  if (importing.status === 'failed') {
    return (
      <ImportFailure
        error={importing.error}
        fallbackMessage="It could not be saved. Check that your phone has free storage."
      />
    );
  }
  return <ImportProgress title="Analysing and saving" fraction={progress} />;
}

function FileImport({file}: {file: PickedFile}): ReactElement {
  const account = useAccount();
  const [progress, setProgress] = useState(0);
  const [chosenItems, setChosenItems] = useState<GpxItem[]>();
  const reading = useAsyncValue(
    useCallback(
      signal => readGpxFile(account, file, {signal, onProgress: setProgress}),
      [account, file],
    ),
  );

  if (reading.status === 'loading') {
    return <ImportProgress title="Reading the file" fraction={progress} />;
  }
  if (reading.status === 'failed') {
    return <ImportFailure error={reading.error} fallbackMessage="It could not be opened." />;
  }
  const items = reading.value.length === 1 ? reading.value : chosenItems;
  return items ? (
    <ItemsImport items={items} />
  ) : (
    <ItemChooser items={reading.value} onChoose={setChosenItems} />
  );
}

export function GpxImportScreen({route}: ScreenProps<'GpxImport'>): ReactElement {
  const {file} = route.params;
  return <FileImport key={file.path} file={file} />;
}
