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
    version uuid NOT NULL DEFAULT gen_random_uuid(),
    imported_at timestamptz NOT NULL,
    currency text NOT NULL
  );

  CREATE TABLE catalogue_items (
    sku text COLLATE "C" PRIMARY KEY,
    category text NOT NULL,
    brand text NOT NULL,
    name text NOT NULL,
    price double precision NOT NULL,
    currency text NOT NULL,
    availability text NOT NULL,
    is_universal boolean NOT NULL,
    tire_model_id text COLLATE "C",
    tire jsonb,
    description text NOT NULL,
    fitments json NOT NULL,
    search_text text NOT NULL,
    fitment_keys json NOT NULL,
    content_hash text NOT NULL
  );
  CREATE INDEX ON catalogue_items (tire_model_id) WHERE tire_model_id IS NOT NULL;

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
