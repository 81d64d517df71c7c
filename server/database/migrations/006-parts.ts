import {createBikeRecordTable, createRecordTable} from './createRecordTable';

export default [
  createBikeRecordTable(
    'tire_setups',
    `position text NOT NULL,
     tire_model_id text NOT NULL,
     fitted_at date NOT NULL,
     fitted_hours numeric(6, 1) NOT NULL,
     pressure_bar double precision`,
  ),
  createRecordTable('carts', 'items jsonb NOT NULL, currency text NOT NULL'),
].join('\n');
