import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NotFoundState({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState scene="search" title={title} message={message}>
      <Button label={t('startup.goToStock')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
