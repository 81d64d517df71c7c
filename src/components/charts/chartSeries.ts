export const BUCKET_COUNT = 140;

/** The values within one narrow range of x. */
export interface ChartBucket {
  x: number;
  mean: number;
  min: number;
  max: number;
}

export interface ChartSeries {
  /** Each run is drawn as one unbroken line. */
  runs: ChartBucket[][];
  unit: string;
}

export interface SeriesOptions<Item> {
  unit: string;
  maxX: number;
  getX: (item: Item) => number;
  /** Items with an undefined y are skipped. */
  getY: (item: Item) => number | undefined;
}

function bucketRun<Item>(
  items: readonly Item[],
  {maxX, getX, getY}: SeriesOptions<Item>,
): ChartBucket[] {
  const bucketWidth = maxX / BUCKET_COUNT;
  const buckets: ChartBucket[] = [];
  let bucket: ChartBucket | undefined;
  let bucketEnd = -Infinity;
  let itemCount = 0;
  for (const item of items) {
    const x = getX(item);
    const y = getY(item);
    if (y === undefined) {
      continue;
    }
    if (bucket && x <= bucketEnd) {
      itemCount += 1;
      bucket.x += (x - bucket.x) / itemCount;
      bucket.mean += (y - bucket.mean) / itemCount;
      bucket.min = Math.min(bucket.min, y);
      bucket.max = Math.max(bucket.max, y);
    } else {
      bucket = {x, mean: y, min: y, max: y};
      buckets.push(bucket);
      bucketEnd = x + bucketWidth;
      itemCount = 1;
    }
  }
  return buckets;
}

/**
 * Reduces `runs`, each in ascending x from 0 to `maxX`, to as many buckets as a phone's width can
 * show.
 */
export function buildChartSeries<Item>(
  runs: readonly (readonly Item[])[],
  options: SeriesOptions<Item>,
): ChartSeries | undefined {
  const bucketRuns = runs.map(run => bucketRun(run, options)).filter(run => run.length > 0);
  return bucketRuns.length > 0 ? {runs: bucketRuns, unit: options.unit} : undefined;
}
