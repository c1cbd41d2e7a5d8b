import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '@/domain/item';
import { sumQuantities, takeUnits } from '@/domain/lots';
import { parseIntegerInput } from '@/domain/number-input';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useGuardedAction } from '@/shared/use-guarded-action';
import { useActions } from '@/store/store-context';
import { useItemTitle } from '@/store/use-item-title';
import { Banner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { ModalSheet } from './ModalSheet';
import { NumberStepper } from './NumberStepper';
import { SheetHeader } from './SheetHeader';

const QUICK_QUANTITIES = [1, 2, 3];

interface UsedSheetProps {
  item: Item;
  onClose: () => void;
}

export function UsedSheet(props: UsedSheetProps): ReactNode {
  return (
    <ModalSheet onClose={props.onClose}>
      <UsedForm {...props} />
    </ModalSheet>
  );
}

function UsedForm({ item, onClose }: UsedSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { recordUsage } = useActions();
  const title = useItemTitle(item);
  const stockQuantity = sumQuantities(item.lots);
  const [quantityText, setQuantityText] = useState(String(stockQuantity));
  const range = { min: 1, max: stockQuantity };
  const quantity = parseIntegerInput(quantityText, range);
  const firstLotQuantity = sumQuantities(item.lots.slice(0, 1));
  const chipQuantities = [
    ...new Set([...QUICK_QUANTITIES, firstLotQuantity, stockQuantity]),
  ].filter((count) => count <= stockQuantity);

  const confirmUsage = useGuardedAction(() => {
    if (quantity === null) return false;
    recordUsage(item, quantity);
    onClose();
    return true;
  });

  return (
    <>
      <SheetHeader
        title={t('usedSheet.title')}
        subtitle={joinFacts(
          title,
          t('usedSheet.inStock', { quantity: formatQuantity(stockQuantity, item.unit) }),
        )}
        category={item.category}
        onClose={onClose}
      />
      <NumberStepper
        label={t('usedSheet.quantity')}
        isLabelHidden
        value={quantityText}
        range={range}
        unit={item.unit}
        error={quantity === null ? t('common.wholeNumberError', range) : undefined}
        onChange={setQuantityText}
      />
      <ButtonRow>
        {chipQuantities.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={count === stockQuantity ? t('usedSheet.all', { count }) : String(count)}
            flexBasis="auto"
            isSelected={count === quantity}
            onPress={() => setQuantityText(String(count))}
          />
        ))}
      </ButtonRow>
      {quantity !== null && <UsageOutcome item={item} quantity={quantity} />}
      <Button
        label={
          quantity === null
            ? t('usedSheet.confirmInvalid')
            : t('usedSheet.confirm', { count: quantity })
        }
        isDisabled={quantity === null}
        onPress={confirmUsage}
      />
    </>
  );
}

function UsageOutcome({ item, quantity }: { item: Item; quantity: number }): ReactNode {
  const { t } = useTranslation();
  const { formatExpiry, formatQuantity } = useFormatters();
  const { takenLots, remainingLots } = takeUnits(item.lots, quantity);
  const remainingQuantity = sumQuantities(remainingLots);

  const remainderText =
    remainingQuantity === 0
      ? t('usedSheet.noneLeft')
      : t('usedSheet.someLeft', { quantity: formatQuantity(remainingQuantity, item.unit) });
  const lotTexts = takenLots.map((lot) =>
    t('usedSheet.takenLot', {
      quantity: formatQuantity(lot.quantity, item.unit),
      date: formatExpiry(lot.expiry),
    }),
  );

  return (
    <Banner
      tone="info"
      icon={ShoppingBasket}
      title={t('usedSheet.restock', {
        count: quantity,
        quantity: formatQuantity(quantity, item.unit),
      })}
      message={[remainderText, ...(item.lots.length > 1 ? lotTexts : [])].join('\n')}
    />
  );
}
