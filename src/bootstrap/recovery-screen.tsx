import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { toCalendarDate } from '@/domain/calendar-date';
import type { RecoveryCopy } from '@/domain/stored-state';
import { useServices } from '@/services/services-context';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useGuardedAction } from '@/shared/use-guarded-action';
import { type LoadResult, preserveCorruptState } from '@/store/load-state';
import { StartupMessage } from './startup-message';

interface RecoveryScreenProps {
  recoveryCopy: RecoveryCopy | null;
  corruptText?: string;
  onResolve: (loadResult: LoadResult) => void;
}

export function RecoveryScreen({
  recoveryCopy,
  corruptText,
  onResolve,
}: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const services = useServices();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const replaceState = useGuardedAction(async (loadResult: LoadResult) => {
    try {
      if (corruptText !== undefined) await preserveCorruptState(services, corruptText);
      onResolve(loadResult);
    } catch {
      setHasWriteFailed(true);
    }
  });

  const confirmReset = useGuardedAction(async () => {
    const isConfirmed = await services.requestConfirmation({
      title: t('startup.startOverTitle'),
      message: t('startup.startOverMessage'),
      confirmLabel: t('startup.startOverConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await replaceState({ status: 'empty', recoveryCopy: null });
  });

  return (
    <StartupMessage kind={recoveryCopy ? 'recovery' : 'corrupt'}>
      {hasWriteFailed && (
        <Banner
          tone="error"
          title={t('taskFailures.save.title')}
          message={t('startup.writeFailed')}
        />
      )}
      {recoveryCopy && (
        <>
          <Card>
            <ListRow
              icon={ArchiveRestore}
              title={t('startup.recovery.copyDate', {
                date: formatDate(toCalendarDate(new Date(recoveryCopy.savedAt))),
              })}
              isTitleBold
              subtitle={t('common.items', { count: recoveryCopy.state.stockpile.items.length })}
            />
          </Card>
          <Button
            label={t('startup.recovery.restore')}
            onPress={() => replaceState({ status: 'loaded', state: recoveryCopy.state })}
          />
        </>
      )}
      <Button
        variant={recoveryCopy ? 'text' : 'filled'}
        label={t('startup.startOver')}
        onPress={confirmReset}
      />
    </StartupMessage>
  );
}
