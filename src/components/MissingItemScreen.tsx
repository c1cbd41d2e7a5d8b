import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from './NotFoundState';
import { ScreenLayout } from './ScreenLayout';
import { StackHeader } from './StackHeader';

export function MissingItemScreen(): ReactNode {
  const { t } = useTranslation();
  // A screen that is closing after Delete is unfocused, and must not flash the message.
  const isFocused = useIsFocused();
  return (
    <ScreenLayout header={<StackHeader />}>
      {isFocused && (
        <NotFoundState title={t('detail.notFoundTitle')} message={t('detail.notFoundMessage')} />
      )}
    </ScreenLayout>
  );
}
