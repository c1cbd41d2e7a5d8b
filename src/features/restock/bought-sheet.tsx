import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ExpiryInput } from '@/components/ExpiryInput';
import { ModalSheet } from '@/components/ModalSheet';
import { NumberStepper } from '@/components/NumberStepper';
import { SheetHeader } from '@/components/SheetHeader';
import { createExpiryInputSchema, type ExpiryDraft } from '@/domain/input-schemas';
import { getExpiredLots, getUnexpiredLots, MAX_QUANTITY, sumQuantities } from '@/domain/lots';
import { parseIntegerInput } from '@/domain/number-input';
import type { RestockListRow } from '@/domain/restock';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useGuardedAction } from '@/shared/use-guarded-action';
import { useActions, useAppState } from '@/store/store-context';
import { useItemTitle } from '@/store/use-item-title';
import { OlderLotsSwitch } from './older-lots-switch';

const TOTAL_RANGE = { min: 1, max: MAX_QUANTITY };

interface BoughtSheetProps extends RestockListRow {
  onClose: () => void;
}

export function BoughtSheet(props: BoughtSheetProps): ReactNode {
  return (
    <ModalSheet onClose={props.onClose}>
      <BoughtForm {...props} />
    </ModalSheet>
  );
}

function BoughtForm({ item, entry, onClose }: BoughtSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dateOrder } = useFormatters();
  const { recordPurchase } = useActions();
  const title = useItemTitle(item);
  const today = useAppState((state) => state.today);
  const olderLots = getUnexpiredLots(item.lots, today);
  const olderQuantity = sumQuantities(olderLots);
  const expiredQuantity = sumQuantities(getExpiredLots(item.lots, today));

  const [totalText, setTotalText] = useState(String(olderQuantity + entry.quantityToBuy));
  const [expiryDraft, setExpiryDraft] = useState<ExpiryDraft>('');
  const [shouldKeepOlderLots, setShouldKeepOlderLots] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const totalQuantity = parseIntegerInput(totalText, TOTAL_RANGE);
  const isReplacing = totalQuantity !== null && totalQuantity <= olderQuantity;
  const canKeepOlderLots = olderQuantity > 0 && !isReplacing;

  const confirmPurchase = useGuardedAction(() => {
    setHasSubmitted(true);
    const expiryResult = createExpiryInputSchema(dateOrder).safeParse(expiryDraft);
    if (totalQuantity === null || !expiryResult.success) return false;
    recordPurchase(item, { totalQuantity, expiry: expiryResult.data, shouldKeepOlderLots });
    onClose();
    return true;
  });

  const subtitle = joinFacts(
    canKeepOlderLots &&
      totalQuantity !== null &&
      t('boughtSheet.summary', { olderQuantity, addedQuantity: totalQuantity - olderQuantity }),
    expiredQuantity > 0 &&
      t('boughtSheet.expiredRemoved', {
        count: expiredQuantity,
        unit: t(`unitCounters.${item.unit}`, { count: expiredQuantity }),
      }),
  );

  return (
    <>
      <SheetHeader
        title={t('restock.boughtItem', { name: title })}
        subtitle={subtitle}
        category={item.category}
        onClose={onClose}
      />
      <NumberStepper
        label={t('boughtSheet.quantity')}
        value={totalText}
        range={TOTAL_RANGE}
        unit={item.unit}
        error={totalQuantity === null ? t('common.wholeNumberError', TOTAL_RANGE) : undefined}
        onChange={setTotalText}
      />
      <ExpiryInput
        label={t('boughtSheet.expiry')}
        value={expiryDraft}
        isRejected={hasSubmitted}
        onChange={setExpiryDraft}
      />
      {canKeepOlderLots && (
        <OlderLotsSwitch
          olderLots={olderLots}
          unit={item.unit}
          isOn={shouldKeepOlderLots}
          onChange={setShouldKeepOlderLots}
        />
      )}
      {isReplacing && (
        <Banner
          tone="warning"
          title={t('boughtSheet.replaceNotice', { count: olderQuantity })}
          message={t('boughtSheet.replaceHint')}
        />
      )}
      <Button
        label={t(isReplacing ? 'boughtSheet.replace' : 'common.confirm')}
        onPress={confirmPurchase}
      />
    </>
  );
}
