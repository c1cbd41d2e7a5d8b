import { screen } from '@testing-library/react-native';
import { createItems, createShareCode, createStockpile } from '../factories';
import { listReminderTimes, readStoredItems } from '../phone';
import { renderApp } from '../render-app';
import { pressButton, pressControl, submitShareCode } from '../user-actions';

const path = '/import';
const incomingItems = createItems(2, 'Incoming');
const shareCode = createShareCode(incomingItems);

describe('on a fresh install', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp({ settings: { permission: 'undetermined' } });
    await pressButton('Have a family share code? Import it');
  });

  test('Paste fills the field from the clipboard', async () => {
    phone.clipboardText = shareCode;
    await pressButton('Paste');
    expect(screen.getByLabelText('Share code')).toHaveDisplayValue(shareCode);
  });

  test('Paste explains an empty clipboard', async () => {
    await pressButton('Paste');
    expect(screen.getByText(/^There was nothing to paste/)).toBeOnTheScreen();
  });

  test('"Open file" shows the preview', async () => {
    phone.fileToPick = { byteCount: shareCode.length, readText: async () => shareCode };
    await pressButton('Open file');
    expect(screen.getByText('2 new, 0 matched')).toBeOnTheScreen();
  });

  test('a file above the limit is refused before it is read', async () => {
    phone.fileToPick = { byteCount: 200_001, readText: jest.fn() };
    await pressButton('Open file');
    expect(screen.getByText("It's too large to be a share code.")).toBeOnTheScreen();
    expect(phone.fileToPick.readText).not.toHaveBeenCalled();
  });

  test.each([
    [/^No code was found/, ''],
    [/^It was cut short/, shareCode.slice(0, 60)],
    [/^It was made by a newer version/, 'STK2:abcd'],
  ])('an unreadable code shows the cause %s', async (expectedCause, text) => {
    await submitShareCode(text);
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test('Cancel returns to the pasted text and stores nothing', async () => {
    await submitShareCode(shareCode);
    await pressButton('Cancel');
    expect(screen.getByLabelText('Share code')).toHaveDisplayValue(shareCode);
    expect(readStoredItems(phone)).toEqual([]);
  });

  test('an unchecked row is not imported', async () => {
    await submitShareCode(shareCode);
    await pressControl('checkbox', /^Incoming 1/);
    await pressButton('Confirm');
    expect(readStoredItems(phone)).toMatchObject([{ name: 'Incoming 2' }]);
  });

  test('imported items get reminders', async () => {
    await submitShareCode(shareCode);
    await pressButton('Confirm');
    expect(await listReminderTimes(phone)).toContainEqual(new Date(2028, 0, 8, 9));
  });

  test('Undo brings the preview back', async () => {
    await submitShareCode(shareCode);
    await pressButton('Confirm');
    await pressButton('Undo');
    expect(screen.getByText('2 new, 0 matched')).toBeOnTheScreen();
  });

  test('the preview renders only a window of a long list', async () => {
    phone.clipboardText = createShareCode(createItems(600));
    await pressButton('Paste');
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });
});

test('the preview marks an item that the user deleted', async () => {
  await renderApp({
    stockpile: { ...createStockpile([]), deletedItemIds: [incomingItems[0].id] },
    path,
  });
  await submitShareCode(shareCode);
  expect(screen.getByRole('checkbox', { name: /^Incoming 1/ })).toHaveTextContent(
    /You deleted this earlier/,
  );
});

test('an identical list changes nothing but the ids', async () => {
  const phone = await renderApp({ items: createItems(2, 'Incoming'), path });

  await submitShareCode(shareCode);
  expect(screen.getByText('Nothing to change')).toBeOnTheScreen();
  await pressButton('Done');

  expect(readStoredItems(phone).map(({ id }) => id)).toEqual(incomingItems.map(({ id }) => id));
});

describe('at the free limit', () => {
  async function confirmImport(localItemCount) {
    const phone = await renderApp({ items: createItems(localItemCount), path });
    await submitShareCode(shareCode);
    await pressButton('Confirm');
    return phone;
  }

  test('an import that ends at 20 items is applied', async () => {
    expect(readStoredItems(await confirmImport(18))).toHaveLength(20);
  });

  test('an import that would end at 21 items opens the Paywall and imports nothing', async () => {
    expect(readStoredItems(await confirmImport(19))).toHaveLength(19);
    expect(screen.getByText('This import needs more room')).toBeOnTheScreen();
  });

  test('a purchase returns to the preview', async () => {
    const phone = await confirmImport(19);
    await pressButton('Start 2-week free trial');
    await pressButton('Confirm');
    expect(readStoredItems(phone)).toHaveLength(21);
  });
});
