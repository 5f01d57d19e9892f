import {
  getFlagsByUrgency,
  getFlagsForColour,
  toggleUrineFlag,
} from '../../../services/urine/flagSelection';

test('colourless selects shade 1 and replaces the tints', () => {
  expect(
    toggleUrineFlag({ colour: 5, flags: ['orange', 'foamy'] }, 'colourless'),
  ).toEqual({ colour: 1, flags: ['colourless', 'foamy'] });
});

test('a tint replaces colourless', () => {
  expect(
    toggleUrineFlag({ colour: 1, flags: ['colourless'] }, 'pinkRed').flags,
  ).toEqual(['pinkRed']);
});

test('a tint never selects a shade', () => {
  expect(
    toggleUrineFlag({ colour: null, flags: [] }, 'brown').colour,
  ).toBeNull();
});

test('a second toggle removes the flag and keeps the shade', () => {
  expect(
    toggleUrineFlag({ colour: 4, flags: ['cloudy', 'foamy'] }, 'cloudy'),
  ).toEqual({ colour: 4, flags: ['foamy'] });
});

test('a shade darker than 1 removes colourless', () => {
  expect(getFlagsForColour(['colourless', 'foamy'], 2)).toEqual(['foamy']);
});

test('urgent flags are listed first', () => {
  expect(
    getFlagsByUrgency(['orange', 'foamy', 'brown']).map(flag => flag.value),
  ).toEqual(['brown', 'orange', 'foamy']);
});
