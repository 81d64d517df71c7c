import type {Route} from '@roostline/core/records/routes';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {type ReactElement, useCallback, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Notice} from '../../../components/feedback/Notice';
import {Sheet} from '../../../components/feedback/Sheet';
import {describeError} from '../../../components/feedback/toast';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {useAsyncValue} from '../../../components/hooks/useAsyncValue';
import {useIsOnline} from '../../../components/hooks/useIsOnline';
import {Text} from '../../../components/Text';
import {isDownloadable, selectChosenLayer} from '../../../routes/mapLayers';
import {MAX_DOWNLOAD_BYTES} from '../../../routes/offline/limits';
import {useAppSelector} from '../../../store/hooks';
import {useObservable} from '../../../store/useObservable';
import {FAILURE_MESSAGES, formatSize} from './offlineText';

export interface DownloadSheetProps {
  route: Route;
  isVisible: boolean;
  onClose: () => void;
}

/** Chooses the layer of a route's offline map, and estimates its size before the download. */
export function DownloadSheet({route, isVisible, onClose}: DownloadSheetProps): ReactElement {
  const {routes} = useAccount();
  const {offlineMaps} = routes;
  const isOnline = useIsOnline();
  const usedBytes = useObservable(offlineMaps.usage)?.downloadBytes ?? 0;
  const layers = useAppSelector(state => state.serverConfig.mapLayers).filter(isDownloadable);
  const viewedLayer = useAppSelector(selectChosenLayer);
  const resumedLayerId = useAppSelector(state => state.routes.offlineMaps[route.id]?.layerId);
  const [selectedLayerId, setSelectedLayerId] = useState<string>();
  const layer =
    layers.find(({id}) => id === (selectedLayerId ?? resumedLayerId ?? viewedLayer?.id)) ??
    layers[0];
  const isViewedLayerRestricted = !layers.some(({id}) => id === viewedLayer?.id);

  const estimate = useAsyncValue(
    useCallback(
      async () => (isVisible && layer ? offlineMaps.estimateDownload(route, layer) : undefined),
      [offlineMaps, route, layer, isVisible],
    ),
  );
  const plan = estimate.status === 'loaded' ? estimate.value : undefined;

  return (
    <Sheet
      title="Offline map"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        layer && (
          <Button
            icon={CloudDownload}
            label="Download map"
            isDisabled={!plan || plan.refusal !== undefined}
            onPress={() => {
              void offlineMaps.downloadMap(route, layer);
              onClose();
            }}
          />
        )
      }>
      {viewedLayer && isViewedLayerRestricted && (
        <Notice
          message={`The ${viewedLayer.name} layer cannot be downloaded: its provider does not allow it.`}
        />
      )}
      {!isOnline && <Notice tone="warning" message="Downloading a map needs a connection." />}
      {isOnline && estimate.status === 'failed' && (
        <Notice
          tone="danger"
          message={describeError(estimate.error)}
          action={{label: 'Try again', onPress: estimate.reload}}
        />
      )}
      {plan?.refusal && <Notice tone="warning" message={FAILURE_MESSAGES[plan.refusal]} />}
      {layer ? (
        <>
          <ChoiceField
            label="Layer"
            options={layers.map(({id, name}) => ({value: id, label: name}))}
            value={layer.id}
            onChange={setSelectedLayerId}
          />
          <Card>
            {plan?.refusal !== 'tooLong' && (
              <DetailRow
                isTotal
                label="To download"
                value={plan ? `About ${formatSize(plan.estimatedBytes)}` : '…'}
              />
            )}
            <DetailRow
              label="Used so far"
              value={`${formatSize(usedBytes)} of ${formatSize(MAX_DOWNLOAD_BYTES)}`}
            />
          </Card>
          <Text variant="caption" color="muted">
            Covers a strip on both sides of the route, from overview to riding zoom.
          </Text>
        </>
      ) : (
        <Text color="muted">
          No layer can be downloaded. The route’s line, the distance to go and the off-route warning
          work without a map.
        </Text>
      )}
    </Sheet>
  );
}
