import {getMarkOffset} from './markPositioning';

const TILDE = {left: 0, right: 0.3, bottom: 0.6, top: 0.7};
const DOT_BELOW = {left: -0.4, right: -0.3, bottom: -0.15, top: -0.05};
const CAPITAL = {left: 0.1, right: 0.7, bottom: 0, top: 0.7};

test('getMarkOffset centers a mark on its base letter', () => {
  expect(getMarkOffset(TILDE, CAPITAL, 0.8).x).toBeCloseTo(-0.55);
});

test('getMarkOffset raises an upper mark above a capital', () => {
  expect(getMarkOffset(TILDE, CAPITAL, 0.8).y).toBeCloseTo(0.16);
});

test('getMarkOffset keeps an upper mark within the line over an accented capital', () => {
  expect(getMarkOffset(TILDE, {...CAPITAL, top: 0.9}, 0.8).y).toBeCloseTo(0.25);
});

test('getMarkOffset keeps the height of a lower mark', () => {
  expect(getMarkOffset(DOT_BELOW, CAPITAL, 0.8).y).toBe(0);
});
