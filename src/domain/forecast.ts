import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  toCalendarDate,
} from './calendar-date';
import type { Household } from './household';
import { isSupplyCategory, type Item, type SupplyCategory, toThousandths } from './item';
import { compareExpiries, getUnexpiredLots } from './lots';
import { computeSupplyMeters, findLimitingMeter, type SupplyMeters } from './preparedness';

const FORECAST_MONTH_COUNT = 12;

export interface ForecastPoint {
  date: CalendarDate;
  coverageDays: number;
  limitingCategory: SupplyCategory;
}

export interface Forecast {
  /** Today, then the first day of each of the next 11 months. */
  points: ForecastPoint[];
  /** The first lot expiry after which coverage drops, with the coverage that then remains. */
  nextDrop: ForecastPoint | null;
}

/** Projects the days covered if the household buys and uses nothing. */
export function buildForecast(
  items: readonly Item[],
  household: Household,
  today: CalendarDate,
): Forecast {
  function computePoint(date: CalendarDate): ForecastPoint {
    const meter = findLimitingMeter(computeSupplyMeters(items, household, date));
    return { date, coverageDays: meter.coverageDays, limitingCategory: meter.category };
  }

  const monthStart = toCalendarDate(startOfMonth(parseISO(today)));
  const points = Array.from({ length: FORECAST_MONTH_COUNT }, (_, monthIndex) =>
    computePoint(monthIndex === 0 ? today : addCalendarMonths(monthStart, monthIndex)),
  );

  const dropExpiry = findDropExpiry(items, computeSupplyMeters(items, household, today), today);
  if (dropExpiry === null) return { points, nextDrop: null };
  return {
    points,
    nextDrop: { ...computePoint(addCalendarDays(dropExpiry, 1)), date: dropExpiry },
  };
}

/** Removes lots in expiry order until a category no longer covers the current headline. */
function findDropExpiry(
  items: readonly Item[],
  meters: SupplyMeters,
  today: CalendarDate,
): CalendarDate | null {
  const supplyLots = items
    .flatMap(({ category, lots, unitAmount }) =>
      isSupplyCategory(category)
        ? getUnexpiredLots(lots, today).map(({ quantity, expiry }) => ({
            category,
            expiry,
            thousandths: quantity * toThousandths(unitAmount),
          }))
        : [],
    )
    .sort((left, right) => compareExpiries(left.expiry, right.expiry));

  const { coverageDays } = findLimitingMeter(meters);
  const expiredThousandths = { water: 0, staple: 0, toilet: 0 };
  for (const { category, expiry, thousandths } of supplyLots) {
    expiredThousandths[category] += thousandths;
    const { availableAmount, dailyAmount } = meters[category];
    const surplusAmount = availableAmount - coverageDays * dailyAmount;
    if (expiredThousandths[category] > toThousandths(surplusAmount)) return expiry;
  }
  return null;
}
