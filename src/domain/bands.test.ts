import {getBand} from './bands';

test.each([
  ['Outstanding', 45, 50],
  ['Excellent', 38, 44],
  ['Very Good', 30, 37],
  ['Good', 21, 29],
  ['Fair', 14, 20],
  ['Problematic', 0, 13],
])('getBand returns %s for %i and %i', (label, min, max) => {
  expect([getBand(min), getBand(max)]).toEqual([
    {label, min, max},
    {label, min, max},
  ]);
});
