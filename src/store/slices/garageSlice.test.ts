import {garageSlice, statusesAnnounced} from './garageSlice';

test.each([
  ['overdue', 'dueSoon', true],
  ['overdue', 'overdue', false],
  ['dueSoon', 'overdue', false],
  ['dueSoon', undefined, true],
])('a %s reminder whose plan is now %s has isResolved %s', (announced, current, isResolved) => {
  const reminder = {statuses: {planId: announced}, isResolved: false};
  const state = {...garageSlice.getInitialState(), inbox: [reminder]};
  const action = statusesAnnounced({statuses: {planId: current}, reminders: []});
  expect(garageSlice.reducer(state, action).inbox).toMatchObject([{isResolved}]);
});
