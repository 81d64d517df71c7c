import {QueryTypes, Sequelize, type Transaction} from 'sequelize';
import {type AuthModels, defineAuthModels} from '../auth/models';
import {type RecordModels, defineRecordModels} from '../records/models';
import {migrateDatabase} from './migrateDatabase';

export interface Database extends AuthModels {
  sequelize: Sequelize;
  records: RecordModels;
  /** Runs `sql` with `$name` bind parameters and returns the rows it selects or returns. */
  runQuery<Row extends object>(
    sql: string,
    bind?: Record<string, unknown>,
    transaction?: Transaction,
  ): Promise<Row[]>;
}

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: {max: 10},
    // Sequelize's own timestamps would overwrite the phone's `updatedAt`.
    define: {underscored: true, timestamps: false},
  });
  await migrateDatabase(sequelize);
  return {
    sequelize,
    ...defineAuthModels(sequelize),
    records: defineRecordModels(sequelize),
    runQuery: <Row extends object>(
      sql: string,
      bind?: Record<string, unknown>,
      transaction?: Transaction,
    ) => sequelize.query<Row>(sql, {bind, transaction, type: QueryTypes.SELECT}),
  };
}
