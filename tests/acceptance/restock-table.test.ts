import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createItem, getDateInDays } from '../factories';
import { changeSettings, renderApp, restartApp } from '../render-app';
import { editItemField, markUsed, openTab, swipeRow } from '../user-actions';

const STEPS = {
  'use 2': () => markUsed('Water 2L', 2),
  'use all': () => markUsed('Water 2L', 6),
  expire: (phone) => changeSettings(phone, { clockOffsetMs: 6 * millisecondsInDay }),
  'edit to a future date': () => editItemField('Water 2L', 'Expiry date', getDateInDays(100)),
  'edit back': () => editItemField('Water 2L', 'Expiry date', getDateInDays(5)),
  restart: (phone) => restartApp(phone),
  async dismiss() {
    await openTab('Restock');
    await swipeRow('Water 2L');
    await openTab('Stock');
  },
};

test.each([
  ['use 2', ['Water 2L, Used, Buy 2 bottles']],
  ['use 2, expire', ['Water 2L, Expired, Buy 6 bottles']],
  ['expire, use all', ['Water 2L, Used, Buy 6 bottles']],
  ['expire, edit to a future date', []],
  ['expire, dismiss, restart', []],
  ['expire, dismiss, edit to a future date, edit back', ['Water 2L, Expired, Buy 6 bottles']],
  ['use 2, dismiss, expire', ['Water 2L, Expired, Buy 4 bottles']],
])('from 6 units, "%s" leaves the entries %j', async (steps, expectedLabels) => {
  const phone = await renderApp({ items: [createItem({ quantity: 6, daysLeft: 5 })] });

  for (const step of steps.split(', ')) await STEPS[step](phone);

  await openTab('Restock');
  const rows = screen.queryAllByRole('button', { name: /^Water 2L, / });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(expectedLabels);
});
