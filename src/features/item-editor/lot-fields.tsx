import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { isSupplyCategory } from '@/domain/item';
import type { Preset } from '@/domain/presets';
import { spacing } from '@/shared/theme';
import { EMPTY_LOT_DRAFT, type ItemDraft } from './item-form';
import { LotExpiryField, LotQuantityField } from './lot-inputs';
import { LotTitle } from './lot-title';
import { UnitAmountField } from './unit-amount-field';
import { UnitField } from './unit-field';

/** Quantities and dates, with the unit fields between them. Several lots each get a card. */
export function LotFields({ preset }: { preset: Preset | null }): ReactNode {
  const { t } = useTranslation();
  const { fields: lots, append, remove } = useFieldArray<ItemDraft>({ name: 'lots' });
  const [category, unit] = useWatch<ItemDraft, ['category', 'unit']>({
    name: ['category', 'unit'],
  });
  const shelfLifeMonths = preset?.category === category ? preset.shelfLifeMonths : null;
  const soleLot = lots.length === 1 ? lots[0] : undefined;

  return (
    <>
      <View style={styles.row}>
        {soleLot && (
          <View style={styles.quantityColumn}>
            <LotQuantityField key={soleLot.id} lotIndex={0} />
          </View>
        )}
        <View style={styles.unitColumn}>
          <UnitField />
        </View>
      </View>
      {isSupplyCategory(category) && <UnitAmountField category={category} />}
      {soleLot ? (
        <LotExpiryField key={soleLot.id} lotIndex={0} shelfLifeMonths={shelfLifeMonths} />
      ) : (
        lots.map((lot, lotIndex) => (
          <Card key={lot.id} layout="padded">
            <View style={styles.cardHeader}>
              <LotTitle lotIndex={lotIndex} />
              <IconButton
                icon={Trash}
                accessibilityLabel={t('editor.removeLot', { number: lotIndex + 1 })}
                onPress={() => remove(lotIndex)}
              />
            </View>
            <LotQuantityField lotIndex={lotIndex} unit={unit} />
            <LotExpiryField lotIndex={lotIndex} shelfLifeMonths={shelfLifeMonths} />
          </Card>
        ))
      )}
      <View style={styles.addLotButton}>
        <Button
          variant="text"
          icon={Plus}
          label={t('editor.addLot')}
          onPress={() => append(EMPTY_LOT_DRAFT, { shouldFocus: false })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  quantityColumn: { flex: 1, minWidth: 156 },
  unitColumn: { flex: 1 },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  addLotButton: { marginVertical: -spacing.sm },
});
