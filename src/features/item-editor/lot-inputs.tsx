import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ExpiryInput } from '@/components/ExpiryInput';
import { NumberStepper } from '@/components/NumberStepper';
import type { Unit } from '@/domain/item';
import { type ItemDraft, QUANTITY_RANGE } from './item-form';
import { useItemField } from './use-item-field';

interface LotQuantityFieldProps {
  lotIndex: number;
  /** Shown after the number, in place of the label. */
  unit?: Unit;
}

export function LotQuantityField({ lotIndex, unit }: LotQuantityFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ref, value, error, onChange } = useItemField(`lots.${lotIndex}.quantity`);
  return (
    <NumberStepper
      ref={ref}
      label={t('editor.quantity')}
      isLabelHidden={unit !== undefined}
      unit={unit}
      value={value}
      range={QUANTITY_RANGE}
      error={error}
      onChange={onChange}
    />
  );
}

interface LotExpiryFieldProps {
  lotIndex: number;
  shelfLifeMonths: number | null;
}

export function LotExpiryField({ lotIndex, shelfLifeMonths }: LotExpiryFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ItemDraft, `lots.${number}.expiry`>({ name: `lots.${lotIndex}.expiry` });
  return (
    <ExpiryInput
      ref={ref}
      label={t('expiry.label')}
      value={value}
      isRejected={fieldState.invalid}
      shelfLifeMonths={shelfLifeMonths}
      // Focus scrolls an added lot into view.
      autoFocus={lotIndex > 0 && value === ''}
      onChange={onChange}
    />
  );
}
