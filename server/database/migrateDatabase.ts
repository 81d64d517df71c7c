import {QueryTypes, type Sequelize} from 'sequelize';
import {Umzug} from 'umzug';
import {migrations} from './migrations';

const MIGRATION_LOCK_ID = 7_214_001;

/**
 * Applies pending migrations and their log in one transaction, under a lock that serialises
 * instances.
 */
export async function migrateDatabase(sequelize: Sequelize): Promise<void> {
  await sequelize.transaction(async transaction => {
    async function runStatement(sql: string, bind?: string[]): Promise<void> {
      await sequelize.query(sql, {bind, transaction});
    }
    await runStatement(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`);
    await runStatement('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    await new Umzug({
      migrations: Object.entries(migrations).map(([name, sql]) => ({
        name,
        up: () => runStatement(sql),
      })),
      storage: {
        async executed() {
          const rows = await sequelize.query<{name: string}>('SELECT name FROM migrations', {
            transaction,
            type: QueryTypes.SELECT,
          });
          return rows.map(row => row.name);
        },
        logMigration: ({name}) => runStatement('INSERT INTO migrations VALUES ($1)', [name]),
        unlogMigration: ({name}) => runStatement('DELETE FROM migrations WHERE name = $1', [name]),
      },
      logger: undefined,
    }).up();
  });
}
