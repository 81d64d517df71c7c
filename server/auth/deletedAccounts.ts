import type {Transaction} from 'sequelize';
import type {ServerContext} from '../context';
import {hashWithSecret} from './hashWithSecret';

// A phone erases its copy only on this positive evidence, never because a user row is missing
// (as it would be after a restore from an old backup).

function hashUserId({settings}: ServerContext, userId: string): {userHash: string} {
  return {userHash: hashWithSecret(settings, 'deleted-account', userId)};
}

export async function markAccountDeleted(
  context: ServerContext,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await context.database.runQuery(
    'INSERT INTO deleted_accounts VALUES ($userHash) ON CONFLICT DO NOTHING',
    hashUserId(context, userId),
    transaction,
  );
}

export async function isAccountDeleted(context: ServerContext, userId: string): Promise<boolean> {
  const rows = await context.database.runQuery(
    'SELECT 1 FROM deleted_accounts WHERE user_hash = $userHash',
    hashUserId(context, userId),
  );
  return rows.length > 0;
}
