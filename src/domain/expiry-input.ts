import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parse } from 'date-fns/parse';
import { type CalendarDate, toCalendarDate } from './calendar-date';
import {
  type CandidateErrorCode,
  type DateCandidate,
  type DateOrder,
  listDateCandidates,
} from './expiry-candidates';

export const MIN_EXPIRY = '2000-01-01';
export const MAX_EXPIRY = '2099-12-31';

type ExpiryErrorCode = CandidateErrorCode | 'empty' | 'invalidDate' | 'yearOutOfRange';

type ExpiryInputResult =
  { ok: true; expiry: CalendarDate } | { ok: false; errorCode: ExpiryErrorCode };

/** Parses a date as a package prints it. `dateOrder` decides between several valid dates. */
export function parseExpiryInput(text: string, dateOrder: DateOrder): ExpiryInputResult {
  // Copied text can contain zero-width characters and direction marks.
  const visibleText = text.replace(/[\u200b-\u200f\u202a-\u202e]/g, '');
  const normalizedText = visibleText.normalize('NFKC').trim().toLowerCase();
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };

  const candidates = listDateCandidates(normalizedText);
  if (!Array.isArray(candidates)) return { ok: false, errorCode: candidates };

  const existingDates = candidates.flatMap((candidate) => {
    const expiry = resolveCandidate(candidate);
    return expiry === null ? [] : [{ expiry, order: candidate.order }];
  });
  if (existingDates.length === 0) return { ok: false, errorCode: 'invalidDate' };

  const matches = existingDates.filter(
    ({ expiry }) => expiry >= MIN_EXPIRY && expiry <= MAX_EXPIRY,
  );
  if (matches.length === 0) return { ok: false, errorCode: 'yearOutOfRange' };

  const isUnique = new Set(matches.map(({ expiry }) => expiry)).size === 1;
  const match = isUnique ? matches[0] : matches.find(({ order }) => order === dateOrder);
  return match ? { ok: true, expiry: match.expiry } : { ok: false, errorCode: 'ambiguous' };
}

/** A missing month is December, and a missing day is the last day of the month. */
function resolveCandidate({ year, month = '12', day }: DateCandidate): CalendarDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  if (fullYear.length !== 4) return null;
  const date = parse(`${fullYear}-${month}-${day ?? 1}`, 'yyyy-M-d', new Date(2000, 0));
  if (!isValid(date)) return null;
  return toCalendarDate(day === undefined ? lastDayOfMonth(date) : date);
}
