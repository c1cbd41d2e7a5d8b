import type { DateOrder } from '@/domain/expiry-candidates';

export type Language = 'en' | 'ja';

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface LocaleSettings {
  language: Language;
  /** The BCP 47 tag of the device's region, which can be in a language that the app lacks. */
  regionTag: string;
  dateOrder: DateOrder;
}

/** `deviceLocales` is in the user's order of preference. */
export function resolveLanguage(deviceLocales: readonly DeviceLocale[]): Language {
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}

export function resolveLocaleSettings(deviceLocales: readonly DeviceLocale[]): LocaleSettings {
  const language = resolveLanguage(deviceLocales);
  const [primaryLocale] = deviceLocales;
  const subtags = [primaryLocale?.languageCode ?? language, primaryLocale?.regionCode];
  const regionTag = `${subtags.filter(Boolean).join('-')}-u-ca-gregory-nu-latn`;
  return { language, regionTag, dateOrder: detectDateOrder(regionTag) };
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode === 'en' || languageCode === 'ja';
}

function detectDateOrder(regionTag: string): DateOrder {
  const sampleText = new Intl.DateTimeFormat(regionTag).format(new Date(2033, 10, 22));
  const monthIndex = sampleText.indexOf('11');
  if (sampleText.indexOf('33') < monthIndex) return 'ymd';
  return sampleText.indexOf('22') < monthIndex ? 'dmy' : 'mdy';
}
