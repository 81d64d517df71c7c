import {createSlice} from '@reduxjs/toolkit';

export const partsSlice = createSlice({name: 'parts', initialState: {}, reducers: {}});
