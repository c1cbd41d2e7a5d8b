import { DEFAULT_HOUSEHOLD } from '@/domain/household';
import {
  createItem,
  createItems,
  ENGLISH,
  FAMILY_OF_FOUR,
  JAPANESE,
  TODAY,
} from '../../../tests/factories';
import { buildPrintPage } from './print-page';

function buildPage(items, overrides) {
  return buildPrintPage({
    items,
    household: FAMILY_OF_FOUR,
    today: TODAY,
    localization: ENGLISH,
    ...overrides,
  });
}

test.each(['name', 'note', 'location'])('escapes the %s', (field) => {
  const html = buildPage([createItem({ [field]: '<b>A&B</b>' })]);
  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  expect(html).not.toContain('A&B');
});

test('groups items by location, with unlocated items last', () => {
  const html = buildPage([
    createItem({ name: 'Radio' }),
    createItem({ name: 'Tuna', location: 'Shed' }),
    createItem({ name: 'Rice', location: 'Car' }),
  ]);
  expect(html).toMatch(/>Car<.*Rice.*>Shed<.*Tuna.*No location.*Radio/s);
});

test('shows the meters of a configured household', () => {
  expect(buildPage([createItem({ quantity: 24 })])).toContain('48 of 84 L · 3 days short');
});

test('shows no target before the household is configured', () => {
  expect(buildPage([createItem()], { household: DEFAULT_HOUSEHOLD })).not.toContain('short');
});

test('uses the language of the localization', () => {
  expect(buildPage([createItem()], { localization: JAPANESE })).toMatch(
    /わが家の防災備蓄.*6本.*2028年1月8日/s,
  );
});

test.each([1, 50, 120, 500])('lists each of %i items once', (itemCount) => {
  const items = createItems(itemCount);
  expect(
    buildPage(items)
      .match(/Item \d+/g)
      .sort(),
  ).toEqual(items.map((item) => item.name).sort());
});
