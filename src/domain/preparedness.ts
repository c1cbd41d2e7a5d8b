import type { CalendarDate } from './calendar-date';
import type { Household } from './household';
import {
  fromThousandths,
  type Item,
  SUPPLY_CATEGORIES,
  type SupplyCategory,
  toThousandths,
} from './item';
import { isExpired } from './lots';

const WATER_LITRES_PER_PERSON_DAY = 3;
const MEALS_PER_PERSON_DAY = 3;

/** Amounts are litres for water, meals for staple and uses for toilet. */
export interface SupplyMeter {
  category: SupplyCategory;
  availableAmount: number;
  expiredAmount: number;
  dailyAmount: number;
  requiredAmount: number;
  percent: number;
  shortfallDays: number;
  coverageDays: number;
}

export type SupplyMeters = Record<SupplyCategory, SupplyMeter>;

export function computeTotalAmount(quantity: number, unitAmount: number): number {
  return fromThousandths(quantity * toThousandths(unitAmount));
}

export function computeCoverageDays(
  amount: number,
  category: SupplyCategory,
  household: Household,
): number {
  return Math.floor(amount / computeDailyAmount(category, household));
}

export function computeSupplyMeters(
  items: readonly Item[],
  household: Household,
  today: CalendarDate,
): SupplyMeters {
  return {
    water: computeSupplyMeter('water', items, household, today),
    staple: computeSupplyMeter('staple', items, household, today),
    toilet: computeSupplyMeter('toilet', items, household, today),
  };
}

/** Returns the meter that runs out first. Its `coverageDays` is the household's headline. */
export function findLimitingMeter(meters: SupplyMeters): SupplyMeter {
  const getExactDays = (meter: SupplyMeter): number => meter.availableAmount / meter.dailyAmount;
  return SUPPLY_CATEGORIES.map((category) => meters[category]).reduce((limitingMeter, meter) =>
    getExactDays(meter) < getExactDays(limitingMeter) ? meter : limitingMeter,
  );
}

function computeDailyAmount(category: SupplyCategory, household: Household): number {
  const amountsPerPerson = {
    water: WATER_LITRES_PER_PERSON_DAY,
    staple: MEALS_PER_PERSON_DAY,
    toilet: household.toiletUsesPerPersonDay,
  };
  return amountsPerPerson[category] * household.members;
}

function computeSupplyMeter(
  category: SupplyCategory,
  items: readonly Item[],
  household: Household,
  today: CalendarDate,
): SupplyMeter {
  let availableThousandths = 0;
  let expiredThousandths = 0;
  for (const item of items) {
    if (item.category !== category) continue;
    for (const lot of item.lots) {
      const lotThousandths = lot.quantity * toThousandths(item.unitAmount);
      if (isExpired(lot.expiry, today)) expiredThousandths += lotThousandths;
      else availableThousandths += lotThousandths;
    }
  }

  const availableAmount = fromThousandths(availableThousandths);
  const dailyAmount = computeDailyAmount(category, household);
  const requiredAmount = dailyAmount * household.targetDays;
  const coverageDays = computeCoverageDays(availableAmount, category, household);
  const percent = Math.floor((availableThousandths * 100) / toThousandths(requiredAmount));
  return {
    category,
    availableAmount,
    expiredAmount: fromThousandths(expiredThousandths),
    dailyAmount,
    requiredAmount,
    percent: Math.min(100, percent),
    shortfallDays: Math.max(0, household.targetDays - coverageDays),
    coverageDays,
  };
}
