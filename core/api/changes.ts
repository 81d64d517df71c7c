import {z} from 'zod';

/** One page of `GET /changes`. A change without `record` is a deletion. */
export const changePageSchema = z.object({
  changes: z.array(
    z.object({
      kind: z.string(),
      id: z.string(),
      record: z.looseObject({id: z.string(), updatedAt: z.string()}).optional(),
    }),
  ),
  /** Opaque; pass it as `since` in the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type ChangePage = z.output<typeof changePageSchema>;
