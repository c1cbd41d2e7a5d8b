import { canAddItems, resolveEntitlement } from './entitlement';

test.each([
  ['free', 19, 1, true],
  ['free', 20, 1, false],
  ['free', 18, 3, false],
  ['expired', 20, 1, false],
  ['expired', 25, 0, true],
  ['trial', 20, 1, true],
  ['active', 500, 100, true],
])(
  'canAddItems with status %s, itemCount %i and addedItemCount %i is %s',
  (status, itemCount, addedItemCount, expectedResult) => {
    expect(canAddItems({ status }, itemCount, addedItemCount)).toBe(expectedResult);
  },
);

test.each([
  ['free', 'free', 'free'],
  ['trial', 'free', 'expired'],
  ['active', 'free', 'expired'],
  ['expired', 'free', 'expired'],
  ['expired', 'active', 'active'],
])(
  'status %s with a reported %s resolves to %s',
  (previousStatus, reportedStatus, expectedStatus) => {
    expect(resolveEntitlement({ status: previousStatus }, { status: reportedStatus }).status).toBe(
      expectedStatus,
    );
  },
);
