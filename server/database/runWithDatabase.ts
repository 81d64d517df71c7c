import {z} from 'zod';
import {parseEnvironment} from '../settings';
import {type Database, openDatabase} from './openDatabase';

/** For a command: runs `operation` on the database that DATABASE_URL names, then disconnects. */
export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const {DATABASE_URL} = parseEnvironment(z.object({DATABASE_URL: z.string()}), process.env);
  const database = await openDatabase(DATABASE_URL);
  try {
    return await operation(database);
  } finally {
    await database.sequelize.close();
  }
}
