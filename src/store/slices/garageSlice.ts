import {createSlice} from '@reduxjs/toolkit';

export const garageSlice = createSlice({name: 'garage', initialState: {}, reducers: {}});
