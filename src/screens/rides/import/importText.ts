import type {GpxItem} from '@roostline/core/gpx/gpxItem';
import type {Formatter} from '@roostline/core/units/createFormatter';
import type {ImportResult} from '../../../gpx/importGpx';

/** `2 rides and 1 route`, or an empty string for no items. */
export function formatItemCounts(
  items: readonly Pick<GpxItem, 'kind'>[],
  {formatCount}: Formatter,
): string {
  return (['ride', 'route'] as const)
    .flatMap(kind => {
      const count = items.filter(item => item.kind === kind).length;
      return count > 0 ? formatCount(count, kind) : [];
    })
    .join(' and ');
}

/** `Imported 2 rides. You already had 1 route.` */
export function describeResults(results: readonly ImportResult[], formatter: Formatter): string {
  const [first] = results;
  if (results.length === 1 && first?.status === 'duplicate') {
    return `You already have this ${first.kind}.`;
  }
  const describeStatus = (
    status: ImportResult['status'],
    buildSentence: (counts: string) => string,
  ): string => {
    const counts = formatItemCounts(
      results.filter(result => result.status === status),
      formatter,
    );
    return counts && buildSentence(counts);
  };
  return [
    describeStatus('imported', counts => `Imported ${counts}.`),
    describeStatus('duplicate', counts => `You already had ${counts}.`),
    describeStatus('unusable', counts => `Left out ${counts} with no accurate GPS positions.`),
  ]
    .filter(Boolean)
    .join(' ');
}
