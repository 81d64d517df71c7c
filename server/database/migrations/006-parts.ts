import {createBikeRecordTable, createRecordTable} from './createRecordTable';

const tireSetups = createBikeRecordTable(
  'tire_setups',
  `position text NOT NULL,
   tire_model_id text NOT NULL,
   fitted_at date NOT NULL,
   fitted_hours numeric(6, 1) NOT NULL,
   pressure_bar double precision,
   meter_id uuid,
   created_at timestamptz,
   tire_name text,
   size text,
   terrain text,
   has_mousse boolean`,
);

export default `
  ${tireSetups}
  ${createRecordTable('carts', 'items jsonb NOT NULL, currency text NOT NULL')}

  CREATE TABLE catalogue (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    version text NOT NULL,
    imported_at timestamptz NOT NULL,
    currency text NOT NULL
  );

  CREATE TABLE catalogue_items (
    sku text COLLATE "C" PRIMARY KEY,
    category text NOT NULL,
    brand text NOT NULL,
    name text NOT NULL,
    price_minor integer NOT NULL,
    currency text NOT NULL,
    availability text NOT NULL,
    is_universal boolean NOT NULL,
    tire_model_id text COLLATE "C",
    tire jsonb,
    sort_key text COLLATE "C" NOT NULL,
    search_terms tsvector NOT NULL
  );
  CREATE INDEX ON catalogue_items (is_universal, sort_key);
  CREATE INDEX ON catalogue_items (category, is_universal, sort_key);
  CREATE INDEX ON catalogue_items (tire_model_id) WHERE tire_model_id IS NOT NULL;
  CREATE INDEX ON catalogue_items ((tire ->> 'size')) WHERE tire IS NOT NULL;
  CREATE INDEX catalogue_items_search ON catalogue_items USING gin (search_terms);

  -- Separate from catalogue_items, whose rows a search scans.
  CREATE TABLE catalogue_details (
    sku text COLLATE "C" PRIMARY KEY,
    description text NOT NULL,
    fitments json NOT NULL,
    content_hash text NOT NULL
  );

  -- An index of catalogue_details.fitments by bike, maintained by the import.
  CREATE TABLE catalogue_fitments (
    sku text COLLATE "C" NOT NULL,
    bike_key text COLLATE "C" NOT NULL,
    year_from smallint,
    year_to smallint
  );
  CREATE INDEX ON catalogue_fitments (bike_key) INCLUDE (year_from, year_to, sku);

  CREATE TABLE orders (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    items jsonb NOT NULL,
    currency text NOT NULL,
    status text NOT NULL,
    history jsonb NOT NULL,
    ship_to jsonb NOT NULL,
    partner_name text NOT NULL,
    partner_order_id text,
    failure_reason text,
    checkout_url text,
    tracking_number text,
    tracking_url text,
    created_at timestamptz NOT NULL,
    sent_at timestamptz,
    checked_at timestamptz NOT NULL,
    next_check_at timestamptz NOT NULL,
    leased_until timestamptz
  );
  CREATE INDEX ON orders (owner_id, created_at, id);
  CREATE INDEX ON orders (status, next_check_at);
  -- A second phone cannot order the same cart while the first order is unanswered.
  CREATE UNIQUE INDEX ON orders (owner_id, md5(items::text))
    WHERE status IN ('draft', 'submitted') AND partner_order_id IS NULL;
`;
