import { useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { useCloseScreen } from '@/shared/use-close-screen';

export type ImportCounts = Record<'addedCount' | 'updatedCount', number>;

export function ImportDone({ counts }: { counts: ImportCounts }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenLayout
      header={<StackHeader title={t('import.title')} />}
      footer={<Button label={t('import.seeStock')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        scene="success"
        title={t('import.doneTitle')}
        message={t('import.doneMessage', counts)}
      >
        <Button
          variant="outlined"
          icon={Share}
          label={t('import.shareBack')}
          onPress={() => router.replace('/share')}
        />
      </EmptyState>
    </ScreenLayout>
  );
}

interface NothingToChangeProps {
  summary: string;
  onConfirm: () => void;
}

export function NothingToChange({ summary, onConfirm }: NothingToChangeProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  function finishImport(): void {
    onConfirm();
    closeScreen();
  }

  return (
    <ScreenLayout
      header={<StackHeader title={t('import.title')} />}
      footer={<Button label={t('common.done')} onPress={finishImport} />}
    >
      <EmptyState scene="success" title={t('import.nothingToChange')} message={summary} />
    </ScreenLayout>
  );
}
