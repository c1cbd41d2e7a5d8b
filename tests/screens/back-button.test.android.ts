import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createItem, createShareCode } from '../factories';
import { renderApp } from '../render-app';
import { getButton, pressButton, submitShareCode, swipeRow } from '../user-actions';

function pressBackButton() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the back button closes a sheet before the search below it', async () => {
  await renderApp({ items: [createItem()] });
  await pressButton('Search');
  await swipeRow('Water 2L');

  await pressBackButton();

  expect(getButton('Close search')).toBeOnTheScreen();
});

test('the back button closes the search', async () => {
  await renderApp({ items: [createItem()] });
  await pressButton('Search');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Stock' })).toBeOnTheScreen();
});

test('the back button returns from the import preview to the paste field', async () => {
  await renderApp({ path: '/import' });
  await submitShareCode(createShareCode([createItem()]));

  await pressBackButton();

  expect(getButton('Paste')).toBeOnTheScreen();
});
