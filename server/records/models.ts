import {RECORD_KINDS, type RecordKind, recordKinds} from '@roostline/core/records/kinds';
import {DataTypes, type Model, type ModelStatic, type Sequelize} from 'sequelize';
import {columnsByKind} from './columns';

export type RecordModels = Record<RecordKind, ModelStatic<Model>>;

function defineRecordModel(sequelize: Sequelize, kind: RecordKind): ModelStatic<Model> {
  const attributes = Object.fromEntries(
    columnsByKind[kind].map(({field, type}) => [field, {type}]),
  );
  return sequelize.define(
    kind,
    {...attributes, id: {type: DataTypes.UUID, primaryKey: true}, ownerId: DataTypes.UUID},
    {tableName: recordKinds[kind].path.slice(1).replaceAll('-', '_')},
  );
}

export function defineRecordModels(sequelize: Sequelize): RecordModels {
  return Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, defineRecordModel(sequelize, kind)]),
  ) as RecordModels;
}
