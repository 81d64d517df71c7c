import {RECORD_KINDS, type RecordKind, recordKinds} from '@roostline/core/records/kinds';
import {type DataType, DataTypes} from 'sequelize';
import {z} from 'zod';

export interface Column {
  field: string;
  type: DataType;
  /** Converts the driver's value to the record's. */
  decodeValue(value: unknown): unknown;
}

const STRING_TYPES: Record<string, DataType> = {uuid: DataTypes.UUID, date: DataTypes.DATEONLY};
const SCALAR_TYPES: Record<string, DataType> = {
  integer: DataTypes.INTEGER,
  boolean: DataTypes.BOOLEAN,
  string: DataTypes.TEXT,
};

function describeColumn(field: string, {type, format = ''}: z.core.JSONSchema.JSONSchema): Column {
  if (format === 'date-time') {
    return {field, type: DataTypes.DATE, decodeValue: value => (value as Date).toISOString()};
  }
  if (type === 'number') {
    // The driver returns numeric columns as strings.
    return {field, type: DataTypes.DOUBLE, decodeValue: Number};
  }
  return {
    field,
    type: STRING_TYPES[format] ?? SCALAR_TYPES[String(type)] ?? DataTypes.JSONB,
    decodeValue: value => value,
  };
}

function describeColumns(kind: RecordKind): Column[] {
  const {properties = {}} = z.toJSONSchema(recordKinds[kind].schema);
  return Object.entries(properties).map(([field, property]) =>
    describeColumn(field, property as z.core.JSONSchema.JSONSchema),
  );
}

/**
 * Each kind's columns, derived from its schema so that a field is declared once. Arrays and objects
 * are jsonb.
 */
export const columnsByKind = Object.fromEntries(
  RECORD_KINDS.map(kind => [kind, describeColumns(kind)]),
) as Record<RecordKind, Column[]>;
