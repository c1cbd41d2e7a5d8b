import { millisecondsInHour } from 'date-fns/constants';
import { createItem, createItems, JAPANESE, NOW } from '../../tests/factories';
import { createPhone, flushPromises, startRuntime } from '../../tests/phone';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function listRemindersAtLaunch(options) {
  const phone = createPhone(options);
  await startRuntime(phone);
  return phone.reminders.listPending();
}

test('a reminder for one item names it and carries its id', async () => {
  expect(
    await listRemindersAtLaunch({ items: [createItem({ id: 'water', daysLeft: 45 })] }),
  ).toMatchObject([
    {
      itemId: 'water',
      title: 'Water 2L expires in 30 days',
      body: '6 bottles to use by Feb 22, 2027.',
    },
    { itemId: 'water', title: 'Water 2L expires today' },
  ]);
});

test('a reminder for several items lists them and carries no id', async () => {
  const [reminder] = await listRemindersAtLaunch({ items: createItems(7) });
  expect(reminder).toMatchObject({
    itemId: undefined,
    title: '7 items to use soon',
    body: 'In 30 days: Item 1, Item 2, Item 3, Item 4, Item 5 and 2 more.',
  });
});

test('the last reminder of a truncated plan asks the user to open the app', async () => {
  const items = Array.from({ length: 70 }, (_, index) => createItem({ daysLeft: index + 1 }));
  expect((await listRemindersAtLaunch({ items }))[59].body).toContain('Open Nutshelf');
});

test.each([
  ['android', true, 'Time to check your stock'],
  ['android', false, 'Water 2L expires in 30 days'],
  ['ios', true, 'Water 2L expires in 30 days'],
])(
  'on %s with isStockCheckEnabled %s the first reminder is "%s"',
  async (platform, isStockCheckEnabled, expectedTitle) => {
    const [reminder] = await listRemindersAtLaunch({
      items: [createItem()],
      isStockCheckEnabled,
      settings: { platform },
    });
    expect(reminder.title).toBe(expectedTitle);
  },
);

describe('with one item that expires in 31 days', () => {
  const item = createItem({ daysLeft: 31 });
  let phone;
  let actions;

  beforeEach(async () => {
    phone = createPhone({ items: [item] });
    ({ actions } = await startRuntime(phone));
  });

  test('deleting the item during a slow sync cancels its reminders', async () => {
    phone.settings.setState({ reminderMode: 'slow' });
    phone.emitLifecycleEvent('foreground');
    await jest.advanceTimersByTimeAsync(10_000);

    phone.settings.setState({ reminderMode: 'working' });
    actions.deleteItem(item);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await phone.reminders.listPending()).toEqual([]);
  });

  test('a change of quantity rewrites the reminders', async () => {
    actions.recordUsage(item, 2);
    await flushPromises();

    expect((await phone.reminders.listPending())[0].body).toBe('4 bottles to use by Feb 8, 2027.');
  });

  test('a language change rewrites the reminders', async () => {
    actions.setLocalization(JAPANESE);
    await flushPromises();

    expect((await phone.reminders.listPending())[1].title).toBe('Water 2Lは今日が期限です');
  });

  test("a sync at 09:30 keeps today's undelivered reminder", async () => {
    await jest.advanceTimersByTimeAsync(21.5 * millisecondsInHour);

    phone.emitLifecycleEvent('foreground');
    await flushPromises();

    expect((await phone.reminders.listPending())[0].id).toBe('reminder-2027-01-09');
  });

  test('a sync schedules listed reminders again, also after one call rejects', async () => {
    const schedule = jest
      .spyOn(phone.reminders, 'schedule')
      .mockRejectedValueOnce(new Error('simulated'));

    phone.emitLifecycleEvent('foreground');
    await flushPromises();

    expect(schedule.mock.calls.map(([id]) => id)).toEqual([
      'reminder-2027-01-09',
      'reminder-2027-02-08',
    ]);
  });
});
