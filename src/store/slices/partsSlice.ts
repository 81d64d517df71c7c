import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {Address} from '@roostline/core/orders/order';

export interface PartsState {
  /** The bike that the Parts tab filters by. Null selects all bikes; undefined, the first bike. */
  selectedBikeId?: string | null;
  address?: Address;
  /** The id of the order being placed. Every attempt reuses it until the partner has answered. */
  pendingOrderId?: string;
}

const initialState: PartsState = {};

export const partsSlice = createSlice({
  name: 'parts',
  initialState,
  reducers: {
    partsBikeSelected(state, {payload}: PayloadAction<string | null>) {
      state.selectedBikeId = payload;
    },
    addressSaved(state, {payload}: PayloadAction<Address>) {
      state.address = payload;
    },
    orderStarted(state, {payload}: PayloadAction<string>) {
      state.pendingOrderId = payload;
    },
    orderSettled(state) {
      delete state.pendingOrderId;
    },
  },
});

export const {partsBikeSelected, addressSaved, orderStarted, orderSettled} = partsSlice.actions;
