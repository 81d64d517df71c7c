import {configureStore} from '@reduxjs/toolkit';
import {HIDDEN_UPDATE_DELAY_MS, createScreenStore} from './createScreenStore';

const INCREMENT = {type: 'increment'};

let isFocused;
let screenStore;

beforeEach(() => {
  jest.useFakeTimers();
  const store = configureStore({
    reducer: (count = 0, {type}) => (type === INCREMENT.type ? count + 1 : count),
  });
  isFocused = false;
  screenStore = createScreenStore(store, () => isFocused);
  screenStore.startUpdates();
});
afterEach(() => jest.useRealTimers());

test('a focused screen sees a change at once', () => {
  isFocused = true;
  screenStore.dispatch(INCREMENT);
  expect(screenStore.getState()).toBe(1);
});

test('a hidden screen sees changes together, after the delay', () => {
  const publishedStates = [];
  screenStore.subscribe(() => publishedStates.push(screenStore.getState()));
  screenStore.dispatch(INCREMENT);
  jest.advanceTimersByTime(HIDDEN_UPDATE_DELAY_MS - 1);
  screenStore.dispatch(INCREMENT);
  jest.advanceTimersByTime(1);
  expect(publishedStates).toEqual([2]);
});

test('a screen that gains focus does not wait for the delay', () => {
  screenStore.dispatch(INCREMENT);
  isFocused = true;
  screenStore.requestUpdate();
  expect(screenStore.getState()).toBe(1);
});

test('a thunk from a hidden screen reads the latest state', () => {
  screenStore.dispatch(INCREMENT);
  expect(screenStore.dispatch((_dispatch, getState) => getState())).toBe(1);
});

test('a change is withheld until the last pause ends', () => {
  isFocused = true;
  const endFirstPause = screenStore.pauseUpdates();
  const endSecondPause = screenStore.pauseUpdates();
  screenStore.dispatch(INCREMENT);
  endFirstPause();
  expect(screenStore.getState()).toBe(0);
  endSecondPause();
  expect(screenStore.getState()).toBe(1);
});
