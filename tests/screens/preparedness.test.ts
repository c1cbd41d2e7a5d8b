import { screen } from '@testing-library/react-native';
import { createItem, createLot, FAMILY_OF_FOUR } from '../factories';
import { renderApp } from '../render-app';
import { pressButton, selectOption } from '../user-actions';

const path = '/preparedness';

test('the household is set up on the tab itself', async () => {
  await renderApp({ items: [createItem()], path });

  await pressButton('Increase People');
  await selectOption('7 days');
  await pressButton('See how long it lasts');

  expect(screen.getByText(/^12 of 63 L/)).toBeOnTheScreen();
});

describe('with a stocked household', () => {
  const items = [
    createItem({ lots: [createLot(3, -1), createLot(10, 82), createLot(14, 900)] }),
    createItem({ category: 'staple', quantity: 99, daysLeft: 900 }),
    createItem({ category: 'toilet', quantity: 99, daysLeft: null }),
  ];
  beforeEach(() => renderApp({ items, household: FAMILY_OF_FOUR, path }));

  test.each([
    '4 of 7 days',
    'water runs out first',
    '6 L expired, not counted',
    'After Mar 31, 2027 your water lasts 2 days.',
  ])('shows "%s"', (expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('gives a screen reader the values of the chart', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(/March 2027: 4 days, April 2027: 2 days/);
  });

  test('"See what to buy" opens Restock', async () => {
    await pressButton('See what to buy');
    expect(screen.getByText('30 L more water')).toBeOnTheScreen();
  });
});
