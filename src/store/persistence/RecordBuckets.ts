import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import {type AnyRecord, RECORD_KINDS, type RecordKind} from '@roostline/core/records/kinds';
import {listChangedIds} from '../records/listChangedIds';
import {type QueueEntry, type RecordsState, createEmptyRecordsState} from '../records/state';

// A bucket accepts new records up to both limits. The count bounds it when its records grow later.
const MAX_BUCKET_RECORDS = 50;
// Until an edit is synced its bucket is written up to six times, which must stay under 100 KB.
const MAX_BUCKET_CHARACTERS = 14_000;
const MAX_BUCKETS_PER_WRITE = 40;

/** A record and its queue entry share one value, so a kill cannot store one without the other. */
interface BucketItem {
  record?: AnyRecord;
  queueEntry?: QueueEntry;
}

export type BucketValue = Record<string, BucketItem>;

interface Bucket {
  key: string;
  kind: RecordKind;
  items: Map<string, BucketItem>;
  /**
   * Caches the length of `items` as JSON, so that filling a bucket does not serialise it for each
   * record.
   */
  characterCount?: number;
}

function getCharacterCount(bucket: Bucket): number {
  return bucket.characterCount ?? JSON.stringify([...bucket.items]).length;
}

function hasCapacity(bucket: Bucket): boolean {
  return (
    bucket.items.size < MAX_BUCKET_RECORDS && getCharacterCount(bucket) < MAX_BUCKET_CHARACTERS
  );
}

/**
 * Assigns records to bounded buckets, keyed `records/<kind>/<index>`, and tracks which need
 * writing.
 */
export class RecordBuckets {
  /** The state that the buckets reflect. */
  state: RecordsState = createEmptyRecordsState();
  private readonly bucketsByKey = new Map<string, Bucket>();
  private readonly bucketsByRecordId = new Map<string, Bucket>();
  private readonly lastIndexByKind = new Map<RecordKind, number>();
  private readonly dirtyBuckets = new Set<Bucket>();

  /** Adds a stored value if `key` names a bucket, and returns whether it does. */
  loadValue(key: string, value: unknown, needsRewrite: boolean): boolean {
    const [, kindName, index] = /^records\/(\w+)\/(\d+)$/.exec(key) ?? [];
    const kind = RECORD_KINDS.find(candidate => candidate === kindName);
    if (!kind) {
      return false;
    }
    const bucket = this.getBucket(kind, Number(index));
    bucket.items = new Map(Object.entries(value as BucketValue));
    for (const [id, {record, queueEntry}] of bucket.items) {
      this.bucketsByRecordId.set(id, bucket);
      if (record) {
        this.state.tables[kind].set(id, record);
      }
      if (queueEntry) {
        this.state.queue[id] = queueEntry;
      }
    }
    if (needsRewrite) {
      this.dirtyBuckets.add(bucket);
    }
    return true;
  }

  applyState(next: RecordsState): void {
    const previous = this.state;
    this.state = next;
    const changedEntries = Object.values({...previous.queue, ...next.queue}).filter(
      ({id}) => previous.queue[id] !== next.queue[id],
    );
    for (const kind of RECORD_KINDS) {
      const queueIds = changedEntries.filter(entry => entry.kind === kind).map(entry => entry.id);
      for (const id of new Set([
        ...listChangedIds(previous.tables[kind], next.tables[kind]),
        ...queueIds,
      ])) {
        this.setItem(kind, id, {record: next.tables[kind].get(id), queueEntry: next.queue[id]});
      }
    }
  }

  /**
   * Writes parents before children, so a kill cannot store a record without the one it refers to.
   * A batch holds one kind, because iOS does not write a batch atomically.
   */
  async writeDirtyBuckets(
    writeValues: (entries: [string, BucketValue][]) => Promise<void>,
  ): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const buckets = [...this.dirtyBuckets].filter(bucket => bucket.kind === kind);
      for (const batch of splitIntoBatches(buckets, MAX_BUCKETS_PER_WRITE)) {
        await writeValues(batch.map(bucket => [bucket.key, Object.fromEntries(bucket.items)]));
        batch.forEach(bucket => this.dirtyBuckets.delete(bucket));
      }
    }
  }

  private setItem(kind: RecordKind, id: string, item: BucketItem): void {
    let bucket = this.bucketsByRecordId.get(id);
    if (bucket) {
      bucket.characterCount = undefined;
    } else {
      bucket = this.findBucketWithCapacity(kind);
      bucket.characterCount = getCharacterCount(bucket) + JSON.stringify([id, item]).length;
      this.bucketsByRecordId.set(id, bucket);
    }
    if (item.record || item.queueEntry) {
      bucket.items.set(id, item);
    } else {
      bucket.items.delete(id);
    }
    this.dirtyBuckets.add(bucket);
  }

  private findBucketWithCapacity(kind: RecordKind): Bucket {
    const lastIndex = this.lastIndexByKind.get(kind) ?? 0;
    const lastBucket = this.getBucket(kind, lastIndex);
    return hasCapacity(lastBucket) ? lastBucket : this.getBucket(kind, lastIndex + 1);
  }

  private getBucket(kind: RecordKind, index: number): Bucket {
    const key = `records/${kind}/${index}`;
    const bucket = this.bucketsByKey.get(key) ?? {key, kind, items: new Map()};
    this.bucketsByKey.set(key, bucket);
    this.lastIndexByKind.set(kind, Math.max(index, this.lastIndexByKind.get(kind) ?? 0));
    return bucket;
  }
}
