/**
 * Returns the SQL for a synced record table with `columns` after the common ones. Migrations depend
 * on this output: never change it.
 */
export function createRecordTable(table: string, columns: string): string {
  return `
    CREATE TABLE ${table} (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      updated_at timestamptz NOT NULL,
      ${columns}
    );
    CREATE INDEX ON ${table} (owner_id, id);`;
}

/** As `createRecordTable`, for a record that is deleted with its bike. */
export function createBikeRecordTable(table: string, columns: string): string {
  return `
    ${createRecordTable(table, `bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE, ${columns}`)}
    CREATE INDEX ON ${table} (bike_id);`;
}
