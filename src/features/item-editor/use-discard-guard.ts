import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';
import { useGuardedAction } from '@/shared/use-guarded-action';

/** Asks before the screen closes with unsaved changes. The returned function disables the guard. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const [isEnabled, setIsEnabled] = useState(true);

  const confirmDiscard = useGuardedAction(async (repeatNavigation: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('editor.keepEditing'),
    });
    if (!isConfirmed) return;
    setIsEnabled(false);
    repeatNavigation();
  });

  const disablePrevention = usePreventRemove(
    isEnabled && hasUnsavedChanges,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return () => {
    setIsEnabled(false);
    disablePrevention();
  };
}
