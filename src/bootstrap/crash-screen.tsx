import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { StartupMessage } from './startup-message';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StartupMessage kind="crash">
      <Button label={t('startup.crash.retry')} onPress={retry} />
    </StartupMessage>
  );
}
