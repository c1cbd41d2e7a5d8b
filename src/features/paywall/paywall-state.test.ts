import { computeSavingPercent } from './paywall-state';

test.each([
  [1.99, 15.99, 33],
  [250, 2400, 20],
  [300, 2890, 19],
  [1, 13, 0],
])(
  '%d monthly and %d yearly is a saving of %i percent',
  (monthlyPrice, yearlyPrice, expectedPercent) => {
    const offers = [
      { plan: 'monthly', price: monthlyPrice },
      { plan: 'yearly', price: yearlyPrice },
    ];
    expect(computeSavingPercent(offers)).toBe(expectedPercent);
  },
);
