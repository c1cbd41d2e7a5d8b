import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import type { ItemFields } from '@/domain/item';
import { normalizeLots } from '@/domain/lots';
import { PRESET_IDS } from '@/domain/presets';
import type { Localization } from '@/shared/i18n/localization';
import { getProductFields, SAMPLE_TEXTS } from './family-items';

const NAME_SUFFIXES = ['', 'family size', 'mini', 'Café blend', 'お徳用', 'ＰＲＯ', 'low salt'];

/** Returns an integer from 0 up to, but not including, `bound`. */
export type RandomSource = (bound: number) => number;

/** A Park-Miller generator, so that a seed gives the same sample on every platform. */
export function createRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return (bound) => {
    state = (state * 48_271) % modulus;
    return state % bound;
  };
}

export function pickRandomValue<Value>(
  getRandomInteger: RandomSource,
  values: readonly Value[],
): Value {
  return values[getRandomInteger(values.length)] as Value;
}

export function createRandomId(getRandomInteger: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    getRandomInteger(16).toString(16),
  );
}

export function createRandomItem(
  getRandomInteger: RandomSource,
  today: CalendarDate,
  { t, language }: Localization,
): ItemFields {
  const pickValue = <Value>(values: Value[]): Value => pickRandomValue(getRandomInteger, values);
  const { kitchen, closet, bag, note } = SAMPLE_TEXTS[language];
  const product = getProductFields(pickValue(PRESET_IDS), t);
  const lots = Array.from({ length: pickValue([1, 1, 1, 1, 1, 1, 2, 3]) }, () => ({
    quantity: 2 + getRandomInteger(23),
    expiry: getRandomInteger(20) === 0 ? null : addCalendarDays(today, getRandomInteger(1500) - 60),
  }));
  return {
    ...product,
    name: `${product.name} ${pickValue(NAME_SUFFIXES)}`.trim(),
    lots: normalizeLots(lots),
    location: pickValue([kitchen, closet, bag, '']),
    note: pickValue(['', '', '', note]),
  };
}
