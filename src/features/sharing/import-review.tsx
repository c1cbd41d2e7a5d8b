import { useRouter } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { MascotCard } from '@/components/MascotCard';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { canAddItems, FREE_ITEM_LIMIT } from '@/domain/entitlement';
import { buildMergePlan, countSelectedRows } from '@/domain/merge-plan';
import type { SharePayload } from '@/domain/share-payload';
import { useBackButton } from '@/shared/use-back-button';
import { useActions, useAppState } from '@/store/store-context';
import { type ImportCounts, ImportDone, NothingToChange } from './import-outcomes';
import { MergeList } from './merge-list';

interface ImportReviewProps {
  payload: SharePayload;
  onCancel: () => void;
}

export function ImportReview({ payload, onCancel }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const actions = useActions();
  const router = useRouter();
  const { stockpile, entitlement } = useAppState((state) => state.stored);
  const today = useAppState((state) => state.today);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [importedCounts, setImportedCounts] = useState<ImportCounts | null>(null);
  useBackButton(importedCounts === null, onCancel);

  const mergePlan = useMemo(
    () => buildMergePlan(stockpile, payload, today),
    [stockpile, payload, today],
  );
  const selection = { mergePlan, excludedIds };
  const addedCount = countSelectedRows(selection, 'new');
  const updatedCount = countSelectedRows(selection, 'changed');
  const hasSelection = addedCount + updatedCount > 0;
  const newIds = mergePlan.rows.filter((row) => row.kind === 'new').map((row) => row.incoming.id);
  const newCount = newIds.length;
  const summary = t('import.summary', { newCount, matchedCount: mergePlan.rows.length - newCount });

  function confirmImport(): void {
    const result = actions.importItems(selection);
    if (result === 'itemLimitReached') {
      router.navigate({ pathname: '/paywall', params: { reason: 'import' } });
    }
    if (result !== 'applied') return;
    setImportedCounts({ addedCount, updatedCount });
    void actions.requestPermissionOnce();
  }

  // After Undo the plan has selected changes again, which brings the preview back.
  if (importedCounts && !hasSelection) return <ImportDone counts={importedCounts} />;

  if (mergePlan.rows.every((row) => row.kind === 'unchanged')) {
    // Applying the plan changes no value, but items that matched by key take the incoming ids.
    return <NothingToChange summary={summary} onConfirm={() => actions.importItems(selection)} />;
  }

  return (
    <ScreenLayout
      hasList
      header={<StackHeader title={t('import.title')} />}
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
          <Button
            label={t('common.confirm')}
            flexGrow={1}
            isDisabled={!hasSelection}
            onPress={confirmImport}
          />
        </ButtonRow>
      }
    >
      <MergeList
        rows={mergePlan.rows}
        excludedIds={excludedIds}
        onChangeExcludedIds={setExcludedIds}
      >
        <MascotCard mood="happy" title={summary} message={t('import.nothingDeleted')} />
        {!canAddItems(entitlement, stockpile.items.length, addedCount) && (
          <Banner
            tone="warning"
            title={t('import.limitTitle')}
            action={{
              label: t('import.uncheckNew'),
              onPress: () => setExcludedIds(new Set([...excludedIds, ...newIds])),
            }}
            message={t('import.limitMessage', {
              itemCount: stockpile.items.length + addedCount,
              limit: FREE_ITEM_LIMIT,
            })}
          />
        )}
      </MergeList>
    </ScreenLayout>
  );
}
