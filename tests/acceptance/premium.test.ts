import { screen } from '@testing-library/react-native';
import { ACTIVE_ENTITLEMENT, createItems } from '../factories';
import { readStoredItems } from '../phone';
import { changeSettings, emitLifecycleEvent, renderApp } from '../render-app';
import { addWaterItem, editItemField } from '../user-actions';

test('check 8: a 21st item on the free plan opens the Paywall and is not saved', async () => {
  const phone = await renderApp({ items: createItems(20) });

  await addWaterItem();

  expect(screen.getByText('This item needs more room')).toBeOnTheScreen();
  expect(readStoredItems(phone)).toHaveLength(20);
});

test('check 11: after Premium ends 25 items stay editable and adding opens the Paywall', async () => {
  const phone = await renderApp({ items: createItems(25), entitlement: ACTIVE_ENTITLEMENT });

  await changeSettings(phone, { billingMode: 'expired' });
  await emitLifecycleEvent(phone, 'foreground');
  await editItemField('Item 1', 'Name', 'Edited');
  await addWaterItem();

  expect(screen.getByText('Premium has ended · 25 of 20 items used')).toBeOnTheScreen();
  expect(readStoredItems(phone)).toHaveLength(25);
  expect(readStoredItems(phone)[0].name).toBe('Edited');
});
