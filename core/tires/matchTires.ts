import {listEquivalentSizes} from './equivalentSizes';
import {TERRAIN_PHRASES} from './terrain';
import type {Terrain, TireModel, TireOffer, TirePosition, TireUse} from './tireModel';

export interface TireCriteria {
  position: TirePosition;
  /** In canonical spelling. */
  size: string;
  terrain: Terrain;
  /** Undefined accepts either use. */
  use?: TireUse;
  includesEquivalents: boolean;
}

export interface TireMatch {
  model: TireModel;
  offer: TireOffer;
  isEquivalent: boolean;
  /** Whether the tread is designed for the terrain, as opposed to also rated for it. */
  isPrimaryTerrain: boolean;
  fitReason: string;
}

function createMatch(model: TireModel, offer: TireOffer, {size, terrain}: TireCriteria): TireMatch {
  const [primaryTerrain = terrain] = model.terrain;
  const isEquivalent = offer.size !== size;
  const isPrimaryTerrain = primaryTerrain === terrain;
  const sizeReason = isEquivalent ? `Close to ${size}, on the same rim.` : 'Your exact size.';
  const terrainReason = isPrimaryTerrain
    ? `Made for ${TERRAIN_PHRASES[terrain]}.`
    : `Made for ${TERRAIN_PHRASES[primaryTerrain]}, also rated for ${TERRAIN_PHRASES[terrain]}.`;
  return {
    model,
    offer,
    isEquivalent,
    isPrimaryTerrain,
    fitReason: `${sizeReason} ${terrainReason}`,
  };
}

function compareMatches(first: TireMatch, second: TireMatch): number {
  return (
    Number(first.isEquivalent) - Number(second.isEquivalent) ||
    Number(second.isPrimaryTerrain) - Number(first.isPrimaryTerrain) ||
    Number(second.offer.isInStock) - Number(first.offer.isInStock) ||
    first.offer.price - second.offer.price
  );
}

/** Returns one match for each suitable model and size, best first. */
export function matchTires(models: readonly TireModel[], criteria: TireCriteria): TireMatch[] {
  const {position, size, terrain, use, includesEquivalents} = criteria;
  const sizes = includesEquivalents ? [size, ...listEquivalentSizes(size)] : [size];
  return models
    .filter(
      model =>
        model.position === position &&
        model.terrain.includes(terrain) &&
        (use === undefined || model.use.includes(use)),
    )
    .flatMap(model =>
      model.offers
        .filter(offer => sizes.includes(offer.size))
        .map(offer => createMatch(model, offer, criteria)),
    )
    .sort(compareMatches);
}
