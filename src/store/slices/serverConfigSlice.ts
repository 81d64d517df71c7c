import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {ServerConfig} from '@roostline/core/api/config';

const initialState: ServerConfig = {mapLayers: []};

/** The last `GET /config`, kept for offline use. */
export const serverConfigSlice = createSlice({
  name: 'serverConfig',
  initialState,
  reducers: {
    serverConfigReceived: (_state, {payload}: PayloadAction<ServerConfig>) => payload,
  },
});

export const {serverConfigReceived} = serverConfigSlice.actions;
