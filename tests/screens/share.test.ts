import { screen } from '@testing-library/react-native';
import { decodeShareCode } from '@/domain/share-code';
import { createItem, createItems } from '../factories';
import { createPhone } from '../phone';
import { openPath, renderApp, restartApp } from '../render-app';
import { getRow, markUsed, openTab, pressButton, submitShareCode } from '../user-actions';

const path = '/share';

test.each([
  ['Share code', (phone) => phone.sharedTexts[0]],
  ['Copy', (phone) => phone.clipboardText],
  ['Send as file', (phone) => phone.sharedFiles[0].text],
])('"%s" outputs a readable code', async (buttonName, readOutput) => {
  const phone = await renderApp({ items: [createItem()], path });
  await pressButton(buttonName);
  expect(decodeShareCode(readOutput(phone)).payload.items).toMatchObject([{ name: 'Water 2L' }]);
});

test.each([
  [0, 'Nothing to share yet'],
  [200, 'Too long for some chat apps'],
  [2000, 'This list is too big to share'],
])('%i items show "%s"', async (itemCount, expectedText) => {
  await renderApp({ items: createItems(itemCount), path });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a rejected share shows a message', async () => {
  const phone = await renderApp({ items: [createItem()], path });
  jest.spyOn(phone.services.sharing, 'shareText').mockRejectedValue(new Error('simulated'));
  await pressButton('Share code');
  expect(screen.getByText(/^Couldn't share that/)).toBeOnTheScreen();
});

describe('two phones', () => {
  /** Shares from the running `sender`, imports on `receiver` and opens its Restock tab. */
  async function transferList(sender, receiver) {
    await openPath(path);
    await pressButton('Share code');
    await restartApp(receiver, '/import');
    await submitShareCode(sender.sharedTexts[0]);
    await pressButton('Confirm');
    await pressButton('See your stock');
    await openTab('Restock');
  }

  test("water that expired on both and was bought on one leaves the other's Restock tab", async () => {
    const items = [createItem({ daysLeft: -1 })];
    const sender = await renderApp({ items, path: '/restock' });
    await pressButton('Bought Water 2L');
    await pressButton('+3 years');
    await pressButton('Confirm');

    await transferList(sender, createPhone({ items }));

    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  });

  test("water that was used on one appears on the other's Restock tab", async () => {
    const items = [createItem()];
    const sender = await renderApp({ items });
    await markUsed('Water 2L', 2);

    await transferList(sender, createPhone({ items }));

    expect(getRow('Water 2L')).toHaveAccessibleName('Water 2L, Used, Buy 2 bottles');
  });
});
