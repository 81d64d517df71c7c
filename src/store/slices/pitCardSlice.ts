import {createSlice} from '@reduxjs/toolkit';

export const pitCardSlice = createSlice({name: 'pitCard', initialState: {}, reducers: {}});
