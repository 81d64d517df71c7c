import type {MapLayer} from '@roostline/core/api/config';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Satellite from 'lucide-react-native/icons/satellite';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isDownloadable, selectChosenLayer} from '../../routes/mapLayers';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {layerSelected} from '../../store/slices/routesSlice';
import {colors, spacing} from '../../theme';
import {Card} from '../Card';
import {Notice} from '../feedback/Notice';
import {Sheet} from '../feedback/Sheet';
import {useIsOnline} from '../hooks/useIsOnline';
import {ListRow} from '../ListRow';
import {MapButton} from './MapButton';

function describeLayer(layer: MapLayer): string {
  const terms = isDownloadable(layer)
    ? 'Can be downloaded for offline use'
    : 'Needs a connection: its provider does not allow downloads';
  return [terms, layer.credit].filter(Boolean).join('\n');
}

/** Opens the sheet that chooses the layer of every map in the app. */
export function LayerButton({isLarge}: {isLarge?: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const layers = useAppSelector(state => state.serverConfig.mapLayers);
  const chosenLayer = useAppSelector(selectChosenLayer);
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <MapButton
        icon={Layers}
        label="Map layers"
        isLarge={isLarge}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Map layers" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {layers.length === 0 && (
          <Notice message="Map layers appear once you have had a connection." />
        )}
        {layers.length > 0 && !isOnline && (
          <Notice message="With no connection, the map shows a layer that you have downloaded." />
        )}
        <View role="radiogroup" aria-label="Map layer" style={styles.list}>
          {layers.map(layer => (
            <Card key={layer.id}>
              <ListRow
                role="radio"
                aria-checked={layer === chosenLayer}
                icon={layer.kind === 'satellite' ? Satellite : Mountain}
                label={layer.name}
                description={describeLayer(layer)}
                trailing={
                  layer === chosenLayer ? (
                    <CircleCheck size={24} color={colors.accent} />
                  ) : (
                    <CircleIcon size={24} color={colors.outline} />
                  )
                }
                onPress={() => {
                  dispatch(layerSelected(layer.id));
                  setIsOpen(false);
                }}
              />
            </Card>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.sm}});
