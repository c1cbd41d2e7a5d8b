import { parseDecimalInput, parseIntegerInput } from './number-input';

const RANGE = { min: 0, max: 9999 };

test.each(['0.5', '0,5', '０．５', '０，５', '０。５', ' .5 ', '0.500'])(
  'parseDecimalInput reads "%s" as 0.5',
  (text) => {
    expect(parseDecimalInput(text)).toBe(0.5);
  },
);

test.each(['', ' ', '.', '-1', '1e3', '0x10', '1,000.5', '1 5', '2 L', '½'])(
  'parseDecimalInput rejects "%s"',
  (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);

test.each(['12', '１２', ' 12\n', '012'])('parseIntegerInput reads %j as 12', (text) => {
  expect(parseIntegerInput(text, RANGE)).toBe(12);
});

test.each(['', '1.5', '1.0', '1,000', '-1', '10000', 'six'])(
  'parseIntegerInput rejects "%s"',
  (text) => {
    expect(parseIntegerInput(text, RANGE)).toBeNull();
  },
);
