import type {WayClass, WayRules} from '../network/way';

export type Tags = Partial<Record<string, string>>;

export interface OsmWayRules extends WayRules {
  /** True if the one-way runs against the order of the nodes. */
  isReversed: boolean;
}

/** From the most specific to the most general; the first one present decides. */
const ACCESS_KEYS = ['motorcycle', 'motor_vehicle', 'vehicle', 'access'];
const OPEN_ACCESS = new Set(['yes', 'designated', 'official', 'permissive', 'destination']);

/** Highways that are open unless tagged otherwise, with their class when paved. */
const ROAD_CLASSES = new Map<string, WayClass>([
  ['motorway', 'motorway'],
  ['trunk', 'majorRoad'],
  ['primary', 'majorRoad'],
  ['secondary', 'majorRoad'],
  ['tertiary', 'minorRoad'],
  ['unclassified', 'minorRoad'],
  ['residential', 'minorRoad'],
  ['living_street', 'minorRoad'],
  ['service', 'minorRoad'],
  ['road', 'minorRoad'],
  ['raceway', 'minorRoad'],
  ['track', 'minorRoad'],
]);
/** Highways that are closed unless tagged open to motorcycles. */
const PATHS = new Set(['path', 'footway', 'cycleway', 'bridleway', 'pedestrian']);

const PAVED_SURFACE =
  /^(paved|asphalt|chipseal|concrete|paving_stones|sett|(unhewn_)?cobblestone|bricks?|metal|wood)\b/;
const UNPAVED_SURFACE =
  /^(unpaved|compacted|(fine_)?gravel|pebblestone|rock|ground|dirt|earth|clay|grass|mud|sand)\b/;

/**
 * Barriers that stop a motorcycle unless tagged open. Any other, such as a gate, is open unless
 * tagged closed.
 */
const FIXED_BARRIER =
  /^(block|bollard|chain|(motor)?cycle_barrier|debris|fence|jersey_barrier|kissing_gate|(turn)?stile|wall)$/;

/** Whether the most specific of `keys` that is present allows motorcycles; undefined if none is. */
function readAccess(tags: Tags, keys: string[]): boolean | undefined {
  return keys
    .map(key => tags[key])
    .find(value => value !== undefined && value !== 'unknown')
    ?.split(';')
    .some(value => OPEN_ACCESS.has(value.trim()));
}

/**
 * A general `access=yes` opens a footway or bollard only to its usual traffic, so it does not
 * count.
 */
function isTaggedOpen(tags: Tags): boolean {
  return readAccess(tags, ['motorcycle', 'motor_vehicle']) === true;
}

function isUnpaved({highway, surface = '', tracktype, sport = ''}: Tags): boolean {
  if (UNPAVED_SURFACE.test(surface)) {
    return true;
  }
  if (PAVED_SURFACE.test(surface) || tracktype === 'grade1') {
    return false;
  }
  return highway === 'track' || tracktype !== undefined || /motocross|enduro/.test(sport);
}

function getWayClass(tags: Tags): WayClass | undefined {
  const highway = tags.highway?.replace(/_link$/, '') ?? '';
  if (PATHS.has(highway) && isTaggedOpen(tags)) {
    return PAVED_SURFACE.test(tags.surface ?? '') ? 'minorRoad' : 'trail';
  }
  const pavedClass = ROAD_CLASSES.get(highway);
  return pavedClass && isUnpaved(tags) ? 'track' : pavedClass;
}

function isDirectionOpen(tags: Tags, direction: 'forward' | 'backward'): boolean {
  const isImpliedOneWay =
    tags.highway === 'motorway' || tags.junction === 'roundabout' || tags.junction === 'circular';
  const oneWay =
    tags['oneway:motorcycle'] ??
    tags['oneway:motor_vehicle'] ??
    tags.oneway ??
    (isImpliedOneWay ? 'yes' : 'no');
  const closingValues = direction === 'forward' ? ['-1', 'reverse'] : ['yes', 'true', '1'];
  // A reversible way changes direction by the hour, so neither direction can be planned on.
  if (oneWay === 'reversible' || closingValues.includes(oneWay)) {
    return false;
  }
  const keys = ACCESS_KEYS.flatMap(key => [`${key}:${direction}`, key]);
  return readAccess(tags, keys) ?? true;
}

/** Returns how a motorcycle may use an OpenStreetMap way, or undefined if it may not. */
export function classifyWay(tags: Tags): OsmWayRules | undefined {
  const wayClass = getWayClass(tags);
  if (!wayClass || tags.area === 'yes') {
    return undefined;
  }
  const isForwardOpen = isDirectionOpen(tags, 'forward');
  const isBackwardOpen = isDirectionOpen(tags, 'backward');
  const isOffGround = [tags.tunnel, tags.bridge].some(
    value => value !== undefined && value !== 'no',
  );
  return isForwardOpen || isBackwardOpen
    ? {
        wayClass,
        isOffGround,
        isOneWay: isForwardOpen !== isBackwardOpen,
        isReversed: !isForwardOpen,
      }
    : undefined;
}

/** True if an OpenStreetMap node is a barrier that a motorcycle may not pass. */
export function isClosedBarrier(tags: Tags): boolean {
  if (tags.barrier === undefined) {
    return false;
  }
  if (tags.locked === 'yes') {
    return true;
  }
  return FIXED_BARRIER.test(tags.barrier)
    ? !isTaggedOpen(tags)
    : readAccess(tags, ACCESS_KEYS) === false;
}
