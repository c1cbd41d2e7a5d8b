import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import {
  type DeviceLocale,
  type Language,
  resolveLanguage,
  resolveLocaleSettings,
} from './device-locale';
import { en } from './en';
import { createFormatters, type Formatters } from './formatters';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Immutable: a change of language or region creates a new instance. */
export interface Localization {
  language: Language;
  i18n: I18n;
  t: TFunction;
  formatters: Formatters;
}

/** Returns the raw catalog, for a fixed text that does not justify creating a `Localization`. */
export function getCatalog(deviceLocales: readonly DeviceLocale[]): typeof ja {
  return { en, ja }[resolveLanguage(deviceLocales)];
}

export function createLocalization(deviceLocales: readonly DeviceLocale[]): Localization {
  const settings = resolveLocaleSettings(deviceLocales);
  const i18n = createInstance();
  // With inline resources, init completes synchronously.
  void i18n.init({
    lng: settings.language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    interpolation: { escapeValue: false },
  });

  // The built-in number format follows the language. This one follows the region.
  const numberFormat = new Intl.NumberFormat(settings.regionTag);
  i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));

  const t = i18n.getFixedT(settings.language);
  return { language: settings.language, i18n, t, formatters: createFormatters(t, settings) };
}
