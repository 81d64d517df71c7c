import {createSlice} from '@reduxjs/toolkit';

export const routesSlice = createSlice({name: 'routes', initialState: {}, reducers: {}});
