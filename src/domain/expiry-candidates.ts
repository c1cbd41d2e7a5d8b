import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { MONTHS_PER_YEAR } from './calendar-date';

export type DateOrder = 'ymd' | 'dmy' | 'mdy';

/** One interpretation of a typed date. The parts are digit strings and are not yet validated. */
export interface DateCandidate {
  year: string;
  month?: string;
  day?: string;
  order?: DateOrder;
}

export type CandidateErrorCode = 'unrecognized' | 'missingYear' | 'ambiguous';

type CandidateResult = DateCandidate[] | CandidateErrorCode;

/** Words that packages print beside the date. */
const LABEL_PATTERN =
  /\b(best|before|end|if|used?|by|bb[de]?|exp(iry|ires|iration)?|date|of)(?![a-z])|(賞味|消費|使用(推奨)?|保存|有効)?期限|末日?|まで/g;
const SEPARATOR_PATTERN = /[\s.,:/'’()\-‐–—−ー・·。、年月日]/g;

/** Lists the interpretations of `text`, which is in NFKC and lower case. */
export function listDateCandidates(text: string): CandidateResult {
  // An ordinal suffix marks the day in the same way as 日.
  const dateText = text.replace(LABEL_PATTERN, ' ').replace(/(\d)(st|nd|rd|th)\b/g, '$1日');
  const tokens = dateText.replace(SEPARATOR_PATTERN, ' ').match(/\d+|[^\d ]+/g) ?? [];
  const numbers = tokens.filter(isDigits);
  const [word, ...otherWords] = tokens.filter((token) => !isDigits(token));
  const month = word === undefined ? undefined : parseMonthName(word);

  if (month === null || otherWords.length > 0 || tokens.length > 3) return 'unrecognized';
  if (dateText.includes('日') && tokens.length < 3) return 'missingYear';
  if (month) return listMonthNameCandidates(month, numbers, tokens.at(-1) === word);
  if (/[年月]/.test(dateText)) return listMarkedYearCandidates(dateText);
  return listNumericCandidates(numbers);
}

function listMonthNameCandidates(
  month: string,
  numbers: string[],
  isMonthLast: boolean,
): CandidateResult {
  const [first, second] = numbers;
  if (first?.length === 4) return [{ year: first, month, day: second }];
  if (first === undefined || isMonthLast) return 'missingYear';
  return [second === undefined ? { year: first, month } : { year: second, month, day: first }];
}

function listMarkedYearCandidates(dateText: string): CandidateResult {
  const [markedYear, year] = /(\d+)\s*年/.exec(dateText) ?? [];
  if (markedYear === undefined || year === undefined) return 'missingYear';
  const [month, day] = dateText.replace(markedYear, ' ').match(/\d+/g) ?? [];
  return [{ year, month, day }];
}

function listNumericCandidates([first, second, third]: string[]): CandidateResult {
  if (first === undefined) return 'unrecognized';
  if (second === undefined) return listUnseparatedCandidates(first);
  if (third !== undefined) return listOrderCandidates(first, second, third);
  if (second.length === 4) return [{ year: second, month: first }];
  if (exceedsMonthRange(first)) return [{ year: first, month: second }];
  return exceedsMonthRange(second) ? [{ year: second, month: first }] : 'ambiguous';
}

function listUnseparatedCandidates(digits: string): CandidateResult {
  const splitDigits = (firstLength: number): DateCandidate[] =>
    listOrderCandidates(
      digits.slice(0, firstLength),
      digits.slice(firstLength, firstLength + 2),
      digits.slice(firstLength + 2),
    );

  switch (digits.length) {
    case 1:
    case 2:
    case 4:
      return exceedsMonthRange(digits) ? [{ year: digits }] : 'missingYear';
    case 6:
      return /^20\d\d(0[1-9]|1[0-2])$/.test(digits)
        ? [{ year: digits.slice(0, 4), month: digits.slice(4) }]
        : splitDigits(2);
    case 8:
      return [...splitDigits(4), ...splitDigits(2)];
    default:
      return 'unrecognized';
  }
}

function listOrderCandidates(first: string, second: string, third: string): DateCandidate[] {
  return [
    { order: 'ymd', year: first, month: second, day: third },
    { order: 'dmy', day: first, month: second, year: third },
    { order: 'mdy', month: first, day: second, year: third },
  ];
}

/** Returns the month number for an English month name or its abbreviation. */
function parseMonthName(word: string): string | null {
  // date-fns also accepts one-letter month names, which are ambiguous, and rejects "sept".
  if (word.length < 3) return null;
  const date = parse(word === 'sept' ? 'sep' : word, 'MMMM', new Date(2000, 0));
  return isValid(date) ? String(date.getMonth() + 1) : null;
}

function isDigits(token: string): boolean {
  return /^\d+$/.test(token);
}

function exceedsMonthRange(digits: string): boolean {
  return Number(digits) > MONTHS_PER_YEAR;
}
