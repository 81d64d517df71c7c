import {DataTypes, type Model, type ModelStatic, type Sequelize} from 'sequelize';

export interface User {
  id: string;
  email: string;
  pushToken: string | null;
  createdAt: Date;
}

export interface Session {
  id: string;
  userId: string;
  /** Increments on each refresh-token rotation. */
  generation: number;
  expiresAt: Date;
}

export interface AuthModels {
  users: ModelStatic<Model<User> & User>;
  sessions: ModelStatic<Model<Session> & Session>;
}

export function defineAuthModels(sequelize: Sequelize): AuthModels {
  return {
    users: sequelize.define<Model<User> & User>('user', {
      id: {type: DataTypes.UUID, primaryKey: true},
      email: DataTypes.TEXT,
      pushToken: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    }),
    sessions: sequelize.define<Model<Session> & Session>('session', {
      id: {type: DataTypes.UUID, primaryKey: true},
      userId: DataTypes.UUID,
      generation: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
  };
}
