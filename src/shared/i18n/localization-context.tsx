import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRequiredContext } from '../use-required-context';
import type { Formatters } from './formatters';
import type { Localization } from './localization';

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({
  localization,
  children,
}: PropsWithChildren<{ localization: Localization }>): ReactNode {
  return (
    <LocalizationContext value={localization}>
      <I18nextProvider i18n={localization.i18n}>{children}</I18nextProvider>
    </LocalizationContext>
  );
}

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}
