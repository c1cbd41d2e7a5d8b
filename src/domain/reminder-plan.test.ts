import { createItem, createLot, getDateInDays, NOW } from '../../tests/factories';
import { listItemReminders } from './item-reminders';
import { buildReminderPlan } from './reminder-plan';

function buildPlan(items, options) {
  return buildReminderPlan(items, { now: NOW, includeStockCheck: false, ...options });
}

function listFireTimes(items, options) {
  return buildPlan(items, options).map((reminder) => reminder.fireAt);
}

function getMornings(...dayOffsets) {
  return dayOffsets.map((dayOffset) => new Date(2027, 0, 8 + dayOffset, 9));
}

/** Items that expire on days 1 to `itemCount`, which gives exactly `itemCount` mornings. */
function createDailyItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => createItem({ daysLeft: index + 1 }));
}

test('fires at 09:00 on both dates of each lot, also across a DST change', () => {
  const item = createItem({ lots: [createLot(1, 45), createLot(1, 80)] });
  expect(listFireTimes([item])).toEqual(getMornings(15, 45, 50, 80));
});

test('derives the id from the date', () => {
  expect(buildPlan([createItem({ daysLeft: 2 })])[0].id).toBe('reminder-2027-01-10');
});

test.each([
  [new Date(2027, 0, 8, 8, 59), getMornings(0, 30)],
  [new Date(2027, 0, 8, 9, 0), getMornings(30)],
])("includes today's trigger only before 09:00 (now is %s)", (now, expectedTimes) => {
  expect(listFireTimes([createItem({ daysLeft: 30 })], { now })).toEqual(expectedTimes);
});

test.each([{ quantity: 0 }, { daysLeft: null }, { daysLeft: -1 }])(
  'plans nothing for an item with %j',
  (fields) => {
    expect(buildPlan([createItem(fields)])).toEqual([]);
  },
);

test('joins the triggers of one morning', () => {
  const items = [
    ...Array.from({ length: 30 }, () => createItem({ daysLeft: 40 })),
    createItem({ daysLeft: 45 }),
  ];
  expect(listFireTimes(items)).toEqual(getMornings(10, 15, 40, 45));
});

test('keeps the nearest 60 mornings and marks the last', () => {
  const plan = buildPlan(createDailyItems(61));
  expect(plan).toHaveLength(60);
  expect(plan.filter((reminder) => reminder.isLastBeforeTruncation)).toMatchObject([
    { id: `reminder-${getDateInDays(60)}` },
  ]);
});

test('marks no reminder when exactly 60 mornings exist', () => {
  expect(buildPlan(createDailyItems(60)).at(-1).isLastBeforeTruncation).toBe(false);
});

describe('with includeStockCheck', () => {
  const options = { includeStockCheck: true };

  test.each([
    [200, [75, 170, 200]],
    [74, [44, 74]],
    [105, [75, 105]],
  ])('daysLeft %i gives mornings %j', (daysLeft, expectedOffsets) => {
    expect(listFireTimes([createItem({ daysLeft })], options)).toEqual(
      getMornings(...expectedOffsets),
    );
  });

  test('omits the stock check when 60 mornings precede it', () => {
    const items = [...createDailyItems(60), createItem({ daysLeft: 200 })];
    expect(buildPlan(items, options)).toEqual(buildPlan(items));
  });
});

test('listItemReminders reports passed, scheduled and deferred triggers', () => {
  const item = createItem({ lots: [createLot(1, 10), createLot(1, 80)] });
  const reminders = listItemReminders(item, buildPlan([item, ...createDailyItems(60)]), NOW);
  expect(reminders.map(({ status }) => status)).toEqual([
    'passed',
    'scheduled',
    'scheduled',
    'deferred',
  ]);
});
