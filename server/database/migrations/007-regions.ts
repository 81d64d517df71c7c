export default `
  CREATE TABLE regions (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL UNIQUE
  );

  CREATE TABLE region_ways (
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    batch_index integer NOT NULL,
    ways bytea NOT NULL,
    PRIMARY KEY (region_id, batch_index)
  );

  CREATE TABLE elevation_blocks (
    cell integer NOT NULL,
    region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
    samples bytea NOT NULL,
    PRIMARY KEY (cell, region_id)
  );
  CREATE INDEX ON elevation_blocks (region_id);

  CREATE TABLE ride_lines (
    ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
    version text NOT NULL,
    ways bytea NOT NULL
  );
`;
