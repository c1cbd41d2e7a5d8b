import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/NotFoundState';
import { ScreenLayout } from '@/components/ScreenLayout';

export function UnknownLinkScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={null}>
      <NotFoundState
        title={t('startup.unknownLink.title')}
        message={t('startup.unknownLink.message')}
      />
    </ScreenLayout>
  );
}
