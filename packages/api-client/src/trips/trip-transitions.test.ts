import { expect, test } from '@jest/globals';

import { tripTransitions } from '../shared-rule-cases.json';
import { findLatestEvent, listAllowedKinds } from './trip-transitions';

test.each(tripTransitions)('events $events give state $state', ({ events, state }) => {
  expect(findLatestEvent(events.map((kind) => ({ kind })))?.kind ?? 'unmarked').toBe(state);
});

test.each(tripTransitions)('state $state allows $allowedKinds', ({ state, allowedKinds }) => {
  expect(listAllowedKinds(state)).toEqual(allowedKinds);
});
