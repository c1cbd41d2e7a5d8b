import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Typography } from '@/components/Typography';
import { createExpiryInputSchema } from '@/domain/input-schemas';
import { compareExpiries } from '@/domain/lots';
import { useFormatters } from '@/shared/i18n/localization-context';
import type { ItemDraft } from './item-form';

/** Cards keep their order while the user edits, so the title follows the dates, not the index. */
export function LotTitle({ lotIndex }: { lotIndex: number }): ReactNode {
  const { t } = useTranslation();
  const expirySchema = createExpiryInputSchema(useFormatters().dateOrder);
  const lots = useWatch<ItemDraft, 'lots'>({ name: 'lots' });
  const expiries = lots.map((lot) => expirySchema.safeParse(lot.expiry).data);

  function getTitle(): string {
    const expiry = expiries[lotIndex];
    if (expiry === undefined) return t('editor.newLot');
    const isEarliest = expiries.every((other) => compareExpiries(expiry, other ?? null) <= 0);
    return t(isEarliest ? 'editor.firstLot' : 'editor.laterLot');
  }

  return (
    <Typography role="heading" variant="bodyBold">
      {getTitle()}
    </Typography>
  );
}
