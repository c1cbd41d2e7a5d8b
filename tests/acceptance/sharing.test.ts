import { screen } from '@testing-library/react-native';
import { createItem } from '../factories';
import { createPhone, readStoredItems } from '../phone';
import { renderApp, restartApp } from '../render-app';
import { openTab, pressButton, submitShareCode } from '../user-actions';

test('check 9: importing 3 items into 2 with one in common gives 4 items', async () => {
  const phoneA = await renderApp({
    items: ['Water', 'Rice', 'Tuna'].map((name) => createItem({ name })),
  });
  const phoneB = createPhone({ items: ['Water', 'Torch'].map((name) => createItem({ name })) });
  await openTab('Settings');
  await pressButton('Share your list');
  await pressButton('Share code');

  await restartApp(phoneB, '/settings');
  await pressButton('Import a share code');
  await submitShareCode(phoneA.sharedTexts[0]);
  expect(screen.getByText('2 new, 1 matched')).toBeOnTheScreen();
  await pressButton('Confirm');

  expect(
    readStoredItems(phoneB)
      .map((item) => item.name)
      .sort(),
  ).toEqual(['Rice', 'Torch', 'Tuna', 'Water']);
});

test('check 10: importing "hello" shows the error and changes nothing', async () => {
  const items = [createItem()];
  const phone = await renderApp({ items, path: '/import' });

  await submitShareCode('hello');

  expect(screen.getByText("This code can't be read")).toBeOnTheScreen();
  expect(readStoredItems(phone)).toEqual(items);
});
