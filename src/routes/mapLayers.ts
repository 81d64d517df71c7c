import type {MapLayer} from '@roostline/core/api/config';
import type {AccountContext} from '../account/accountContext';
import type {RootState} from '../store/rootReducer';

export function getTileRoot({directory}: AccountContext): string {
  return `${directory}/tiles`;
}

export function getTileDirectory(account: AccountContext, layerId: string): string {
  return `${getTileRoot(account)}/${layerId}`;
}

export function isDownloadable(layer: MapLayer): layer is Required<MapLayer> {
  return layer.allowsPrecaching && layer.urlTemplate !== undefined;
}

export function selectLayer(state: RootState, layerId: string | undefined): MapLayer | undefined {
  return state.serverConfig.mapLayers.find(layer => layer.id === layerId);
}

/** Undefined until the first sync has fetched the server's layers. */
export function selectChosenLayer(state: RootState): MapLayer | undefined {
  return selectLayer(state, state.routes.layerId) ?? state.serverConfig.mapLayers[0];
}

/**
 * The layer to show with no connection: the one downloaded for `routeId`, else the chosen one if it
 * has downloads, else any that has.
 */
export function selectOfflineLayer(state: RootState, routeId?: string): MapLayer | undefined {
  const {offlineMaps} = state.routes;
  const chosenLayer = selectChosenLayer(state);
  const maps = Object.values(offlineMaps);
  const map =
    offlineMaps[routeId ?? ''] ?? maps.find(({layerId}) => layerId === chosenLayer?.id) ?? maps[0];
  return selectLayer(state, map?.layerId) ?? chosenLayer;
}
