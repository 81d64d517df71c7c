import {deriveId} from '@roostline/core/records/deriveId';
import {createTextField} from '@roostline/core/records/fields';
import {type Settings, settingsSchema} from '@roostline/core/records/settings';
import {stampEdit} from '@roostline/core/records/stampEdit';
import type {z} from 'zod';
import type {ServerContext} from '../context';
import {findRecords} from '../records/findRecords';
import {writeRecord} from '../records/writeRecord';

type Preferences = Omit<Settings, 'id' | 'updatedAt'>;

const DEFAULT_PREFERENCES: Preferences = {
  displayName: '',
  units: 'metric',
  currency: 'USD',
  notificationsEnabled: true,
};

export const profileUpdateSchema = settingsSchema
  .omit({id: true})
  .extend({pushToken: createTextField(500)})
  .partial();

/** The user row combined with the rider's synced settings record. */
export type Profile = Preferences & {
  id: string;
  email: string;
  pushToken?: string;
  createdAt: string;
  updatedAt?: string;
};

export async function readProfile({database}: ServerContext, userId: string): Promise<Profile> {
  const user = await database.users.findByPk(userId, {rejectOnEmpty: true});
  const [settings] = await findRecords(database, 'settings', {
    where: {id: deriveId(userId, 'settings'), ownerId: userId},
  });
  return {
    ...DEFAULT_PREFERENCES,
    ...settings,
    id: user.id,
    email: user.email,
    pushToken: user.pushToken ?? undefined,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  {pushToken, ...changes}: z.output<typeof profileUpdateSchema>,
): Promise<void> {
  if (pushToken !== undefined) {
    await context.database.users.update({pushToken}, {where: {id: userId}});
  }
  if (Object.keys(changes).length > 0) {
    const profile = await readProfile(context, userId);
    const updatedAt = stampEdit(context.clock.now(), profile.updatedAt);
    const settings = settingsSchema.parse({
      ...profile,
      updatedAt,
      ...changes,
      id: deriveId(userId, 'settings'),
    });
    await writeRecord(context, userId, 'settings', settings);
  }
}
