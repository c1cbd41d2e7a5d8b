import cases from '../../tests/fixtures/expiry-input.json';
import { parseExpiryInput } from './expiry-input';

test.each(cases)(
  '"$text" in $dateOrder order gives $expectedExpiry',
  ({ text, dateOrder, expectedExpiry }) => {
    expect(parseExpiryInput(text, dateOrder).expiry ?? null).toBe(expectedExpiry);
  },
);

test.each([
  ['Best before end: 03/2029', '2029-03-31'],
  ['EXP15MAR29', '2029-03-15'],
  ['賞味期限 2029年3月末', '2029-03-31'],
  ['March 15th, 2029', '2029-03-15'],
  ['8 Sept 2030', '2030-09-08'],
  ['2029 MAR 15', '2029-03-15'],
  ['Mar 29', '2029-03-31'],
  ['12年3月', '2012-03-31'],
  ['9/28', '2028-09-30'],
  ['03/03/2029', '2029-03-03'],
  ['25/03/2029', '2029-03-25'],
  ['25032029', '2029-03-25'],
  ['290315', '2029-03-15'],
  ['\u200e2029–03–15 ', '2029-03-15'],
])('%j in ymd order gives %s', (text, expectedExpiry) => {
  expect(parseExpiryInput(text, 'ymd')).toEqual({ ok: true, expiry: expectedExpiry });
});

test.each([
  [' ', 'empty'],
  ['3 years', 'unrecognized'],
  ['令和11年3月', 'unrecognized'],
  ['2029-03-15-1', 'unrecognized'],
  ['15 Mar', 'missingYear'],
  ['Mar 15th', 'missingYear'],
  ['3月15日', 'missingYear'],
  ['03/04', 'ambiguous'],
  ['2027.02.29', 'invalidDate'],
  ['2028.13', 'invalidDate'],
  ['1999-12-31', 'yearOutOfRange'],
  ['2100', 'yearOutOfRange'],
])('"%s" is rejected with errorCode %s', (text, errorCode) => {
  expect(parseExpiryInput(text, 'ymd')).toEqual({ ok: false, errorCode });
});
