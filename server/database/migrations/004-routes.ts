import {createRecordTable} from './createRecordTable';

const routes = createRecordTable(
  'routes',
  `name text NOT NULL,
   distance_m integer NOT NULL,
   ascent_m integer,
   is_loop boolean NOT NULL,
   bike_id uuid REFERENCES bikes ON DELETE SET NULL,
   created_at timestamptz NOT NULL,
   points_version uuid,
   overview jsonb NOT NULL,
   plan jsonb`,
);

export default `
  ${routes}
  CREATE INDEX ON routes (bike_id);

  CREATE TABLE route_points (
    route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    version uuid NOT NULL,
    points bytea NOT NULL,
    PRIMARY KEY (route_id, version)
  );
`;
