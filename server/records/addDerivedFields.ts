import type {AnyRecord, RecordKind} from '@roostline/core/records/kinds';
import type {ServerContext} from '../context';

/** Adds the read-only fields of REST responses. `GET /changes` omits them, since the phone derives its own. */
export async function addDerivedFields(
  _context: ServerContext,
  ownerId: string,
  _kind: RecordKind,
  records: AnyRecord[],
): Promise<AnyRecord[]> {
  return records.map(record => ({...record, ownerId}));
}
