import {createRecordTable} from './createRecordTable';

const rides = createRecordTable(
  'rides',
  `route_id uuid REFERENCES routes ON DELETE SET NULL,
   bike_id uuid REFERENCES bikes ON DELETE SET NULL,
   setup_id uuid REFERENCES bike_setups ON DELETE SET NULL,
   direction text NOT NULL,
   started_at timestamptz NOT NULL,
   ended_at timestamptz NOT NULL,
   distance_m integer NOT NULL,
   moving_sec integer NOT NULL,
   total_sec integer NOT NULL,
   paused_sec integer NOT NULL,
   max_kph double precision NOT NULL,
   avg_kph double precision NOT NULL,
   ascent_m integer,
   state text NOT NULL,
   name text NOT NULL,
   notes text NOT NULL,
   utc_offset_min integer NOT NULL,
   point_count integer NOT NULL,
   lap_count integer NOT NULL,
   outline text NOT NULL,
   track_fingerprints jsonb NOT NULL,
   trim_start_at timestamptz,
   trim_end_at timestamptz`,
);

const rideEvents = createRecordTable(
  'ride_events',
  `ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
   kind text NOT NULL,
   at timestamptz NOT NULL,
   lat double precision NOT NULL,
   lon double precision NOT NULL,
   duration_sec integer,
   distance_m integer,
   retraced_m integer,
   label text,
   note text NOT NULL`,
);

export default `
  ${rides}
  CREATE INDEX ON rides (route_id);
  CREATE INDEX ON rides (bike_id);
  CREATE INDEX ON rides (setup_id);

  ${rideEvents}
  CREATE INDEX ON ride_events (ride_id);

  CREATE TABLE track_batches (
    ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
    first_time bigint NOT NULL,
    last_time bigint NOT NULL,
    point_count integer NOT NULL,
    points bytea NOT NULL,
    PRIMARY KEY (ride_id, first_time)
  );
`;
