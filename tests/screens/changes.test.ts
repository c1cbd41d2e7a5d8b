import { fireEvent, screen } from '@testing-library/react-native';
import { createItem, createShareCode } from '../factories';
import { listReminderTimes, readStoredItems, readStoredState } from '../phone';
import { advanceTime, openPath, renderApp, restartApp } from '../render-app';
import {
  addWaterItem,
  doubleTapButton,
  enterWaterItem,
  fillField,
  getRow,
  markUsed,
  openEditor,
  openTab,
  pressButton,
  selectOption,
  submitShareCode,
  swipeRow,
} from '../user-actions';

const initialState = {
  items: [createItem({ id: 'water', quantity: 4, daysLeft: 90 })],
  usedQuantities: { water: 2 },
};

async function prepareAdd() {
  await enterWaterItem('Second');
  await pressButton('+1 year');
}

/** Each change with the steps before its confirming button, and the lot quantities after it. */
const CHANGES = [
  { title: 'Add', prepareChange: prepareAdd, buttonName: 'Save', expectedQuantities: [4, 6] },
  {
    title: 'Add next',
    prepareChange: prepareAdd,
    buttonName: 'Save and add next',
    expectedQuantities: [4, 6],
  },
  {
    title: 'Edit',
    async prepareChange() {
      await openEditor('Water 2L');
      await fillField('Quantity', '5');
    },
    buttonName: 'Save',
    expectedQuantities: [5],
    hasUndo: true,
  },
  {
    title: 'Used',
    async prepareChange() {
      await pressButton('Mark Water 2L as used');
      await selectOption('1');
    },
    buttonName: 'Mark 1 as used',
    expectedQuantities: [3],
    hasUndo: true,
  },
  {
    title: 'Bought',
    async prepareChange() {
      await openTab('Restock');
      await pressButton('Bought Water 2L');
      await pressButton('+1 year');
    },
    buttonName: 'Confirm',
    expectedQuantities: [4, 2],
    hasUndo: true,
  },
  {
    title: 'Delete',
    prepareChange: () => fireEvent.press(getRow('Water 2L')),
    buttonName: 'Delete',
    expectedQuantities: [],
    hasUndo: true,
  },
  {
    title: 'Import',
    async prepareChange() {
      await openPath('/import');
      await submitShareCode(createShareCode([createItem({ name: 'Rice', quantity: 9 })]));
    },
    buttonName: 'Confirm',
    expectedQuantities: [4, 9],
    hasUndo: true,
  },
];

test.each(CHANGES)(
  '$title with a double tap is applied once and survives a restart',
  async (change) => {
    const phone = await renderApp(initialState);
    await change.prepareChange();

    await doubleTapButton(change.buttonName);
    await restartApp(phone);

    const actualQuantities = readStoredItems(phone).flatMap((item) =>
      item.lots.map((lot) => lot.quantity),
    );
    expect(actualQuantities).toEqual(change.expectedQuantities);
  },
);

describe('Undo', () => {
  async function takeSnapshot(phone) {
    return [readStoredState(phone).stockpile, await listReminderTimes(phone)];
  }

  test.each(CHANGES.filter((change) => change.hasUndo))(
    'restores the stockpile and reminders after $title',
    async (change) => {
      const phone = await renderApp(initialState);
      const expectedSnapshot = await takeSnapshot(phone);
      await change.prepareChange();
      await doubleTapButton(change.buttonName);

      await doubleTapButton('Undo');

      expect(await takeSnapshot(phone)).toEqual(expectedSnapshot);
    },
  );

  test('restores a dismissed entry', async () => {
    await renderApp({ ...initialState, path: '/restock' });
    await swipeRow('Water 2L');

    await pressButton('Undo');

    expect(getRow('Water 2L')).toHaveAccessibleName('Water 2L, Used, Buy 2 bottles');
  });

  test.each([
    [false, 7999, 1],
    [false, 8000, 0],
    [true, 60_000, 1],
  ])(
    'with isScreenReaderEnabled %s, after %i ms, has %i button',
    async (isScreenReaderEnabled, durationMs, expectedCount) => {
      await renderApp({ ...initialState, settings: { isScreenReaderEnabled } });
      await markUsed('Water 2L', 1);

      await advanceTime(durationMs);

      expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
    },
  );

  test('ends at the next change', async () => {
    await renderApp(initialState);
    await markUsed('Water 2L', 1);

    await addWaterItem('Second');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
