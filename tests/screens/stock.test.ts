import { screen, within } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { LIGHT_COLORS } from '@/shared/colors';
import { createItem, createItems, createLot } from '../factories';
import { advanceTime, renderApp, setDeviceLocale } from '../render-app';
import {
  fillField,
  getButton,
  getRow,
  markUsed,
  pressButton,
  selectOption,
  swipeRow,
} from '../user-actions';

const items = [
  createItem({
    name: 'Torch',
    category: 'other',
    unitAmount: 0,
    unit: 'piece',
    quantity: 1,
    daysLeft: null,
  }),
  createItem({ name: 'Water', location: 'Car', daysLeft: 90 }),
  createItem({ name: 'Crème', category: 'staple', location: 'Kitchen', daysLeft: 0 }),
];

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /^Mark .* as used$/ })
    .map((button) => button.props.accessibilityLabel.split(' ')[1]);
}

describe('the list', () => {
  test('is sorted by expiry', async () => {
    await renderApp({ items });
    expect(listRowNames()).toEqual(['Crème', 'Water', 'Torch']);
  });

  test('reads each row as one sentence', async () => {
    await renderApp({ items });
    expect(getRow('Water')).toHaveAccessibleName(
      'Water, Water, 6 bottles, expires April 8, 2027, in 90 days',
    );
  });

  test('shows a used-up row in grey although its date has passed', async () => {
    await renderApp({ items: [createItem({ quantity: 0, daysLeft: -5 })] });
    expect(within(getRow('Water 2L')).getByText('Used up')).toBeOnTheScreen();
    expect(getRow('Water 2L').parent).toHaveStyle({
      backgroundColor: LIGHT_COLORS.categoryOtherContainer,
    });
  });

  test('turns "Today" into an expired row with an entry at midnight', async () => {
    await renderApp({ items });
    expect(screen.getByText('Today')).toBeOnTheScreen();

    await advanceTime(12 * millisecondsInHour);

    expect(screen.getByText('1 day ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Restock, 1 to buy')).toBeOnTheScreen();
  });

  test('separates the expired units of a partly expired item', async () => {
    await renderApp({ items: [createItem({ lots: [createLot(2, -1), createLot(4, 90)] })] });
    expect(getRow('Water 2L')).toHaveAccessibleName(/2 expired, 4 in date$/);
  });

  test('adds the location to a name that two locations share', async () => {
    await renderApp({ items: ['Car', 'Shed'].map((location) => createItem({ location })) });
    expect(getRow('Water 2L · Shed')).toBeOnTheScreen();
  });

  test('renders only a window of a long list', async () => {
    await renderApp({ items: createItems(500) });
    expect(listRowNames().length).toBeLessThan(30);
  });

  test('is in Japanese on a Japanese device', async () => {
    setDeviceLocale('ja', 'JP');
    await renderApp({ items });
    expect(getButton('Water、水、6本、期限は2027年4月8日、あと90日')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  beforeEach(() => renderApp({ items }));

  test('a category chip narrows the list', async () => {
    await selectOption('Staple');
    expect(listRowNames()).toEqual(['Crème']);
  });

  test.each([
    [/^Car/, 'Water'],
    [/^No location/, 'Torch'],
  ])('the location %s narrows the list to %s', async (optionName, expectedName) => {
    await pressButton('Filter by location');
    await selectOption(optionName);
    expect(listRowNames()).toEqual([expectedName]);
  });

  test('search ignores case and accents', async () => {
    await pressButton('Search');
    await fillField('Search', 'CREME');
    expect(listRowNames()).toEqual(['Crème']);
  });

  test('"Show all items" clears a search without matches', async () => {
    await pressButton('Search');
    await fillField('Search', 'candles');
    await pressButton('Show all items');
    expect(listRowNames()).toHaveLength(3);
  });
});

test('the mascot opens the item to use next', async () => {
  await renderApp({ items });
  await pressButton(/^Use Crème next/);
  expect(screen.getByRole('heading', { name: 'Crème' })).toBeOnTheScreen();
});

describe('the Used sheet', () => {
  test('opens from the swipe action with all units selected', async () => {
    await renderApp({ items });
    await swipeRow('Water');
    expect(screen.getByRole('radio', { name: 'All 6' })).toBeChecked();
  });

  test('hides the list from screen readers', async () => {
    await renderApp({ items });
    await swipeRow('Water');
    expect(screen.queryByRole('heading', { name: 'Stock' })).toBeNull();
  });

  test.each(['0', '7', '1.5', ''])('rejects the quantity "%s"', async (text) => {
    await renderApp({ items });
    await swipeRow('Water');
    await fillField('Quantity used', text);
    expect(screen.getByText(/^Enter a whole number from 1 to 6/)).toBeOnTheScreen();
    expect(getButton('Mark as used')).toBeDisabled();
  });

  test('names the dates that it takes from several lots', async () => {
    await renderApp({ items: [createItem({ lots: [createLot(2, 1), createLot(4, 2)] })] });
    await swipeRow('Water 2L');
    await selectOption('3');
    expect(
      screen.getByText(/2 bottles \(Jan 9, 2027\).*1 bottle \(Jan 10, 2027\)/),
    ).toBeOnTheScreen();
  });

  test('confirms with a haptic and an announcement', async () => {
    const phone = await renderApp({ items });
    await markUsed('Water', 2);
    expect([phone.hapticCount, phone.announcements.at(-1)]).toEqual([1, 'Water: 2 bottles used']);
  });
});
