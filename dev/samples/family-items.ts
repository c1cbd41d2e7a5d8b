import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import type { ItemFields } from '@/domain/item';
import { type PresetId, PRESETS } from '@/domain/presets';
import type { Localization } from '@/shared/i18n/localization';
import type { TFunction } from 'i18next';

export const SAMPLE_TEXTS = {
  en: {
    kitchen: 'Kitchen',
    closet: 'Hall closet',
    bag: 'Go-bag',
    note: 'Bottom shelf, behind the coats',
  },
  ja: {
    kitchen: 'キッチン',
    closet: '廊下の収納',
    bag: '防災リュック',
    note: 'いちばん下の段、コートの奥',
  },
};

export function getProductFields(
  presetId: PresetId,
  t: TFunction,
): Pick<ItemFields, 'name' | 'category' | 'unit' | 'unitAmount'> {
  const { category, unit, unitAmount } = PRESETS[presetId];
  return { name: t(`presets.${presetId}.name`), category, unit, unitAmount };
}

/** Twelve items that cover every urgency, several lots and "No expiry". */
export function createFamilyItems(
  today: CalendarDate,
  { t, language }: Localization,
): ItemFields[] {
  const { kitchen, closet, bag, note } = SAMPLE_TEXTS[language];

  function createFields(
    presetId: PresetId,
    location: string,
    ...lots: [quantity: number, daysLeft: number | null][]
  ): ItemFields {
    return {
      ...getProductFields(presetId, t),
      lots: lots.map(([quantity, daysLeft]) => ({
        quantity,
        expiry: daysLeft === null ? null : addCalendarDays(today, daysLeft),
      })),
      location,
      note: '',
    };
  }

  return [
    { ...createFields('water2L', closet, [12, 82], [14, 904]), note },
    createFields('cannedTuna', kitchen, [14, 326]),
    createFields('cupNoodles', kitchen, [4, -3]),
    createFields('packRice', kitchen, [12, 10]),
    createFields('curryPouch', kitchen, [6, 23]),
    createFields('alphaRice', closet, [60, 1665]),
    createFields('toiletKit', closet, [150, 3280]),
    createFields('alkalineBatteries', bag, [16, 1790]),
    createFields('gasCanister', closet, [6, 2335]),
    createFields('yokan', bag, [10, 1900]),
    createFields('wetWipes', bag, [3, 540]),
    createFields('flashlight', bag, [2, null]),
  ];
}
