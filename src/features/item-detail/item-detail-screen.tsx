import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { MissingItemScreen } from '@/components/MissingItemScreen';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { UsedSheet } from '@/components/UsedSheet';
import type { Item } from '@/domain/item';
import { findOpenEntry } from '@/domain/restock';
import { isUsedUp } from '@/domain/stock-list';
import { useDeleteConfirmation } from '@/services/use-delete-confirmation';
import { useCloseScreen } from '@/shared/use-close-screen';
import { useGuardedAction } from '@/shared/use-guarded-action';
import { useActions, useAppState, useItem } from '@/store/store-context';
import { DetailsCard } from './details-card';
import { ItemHeading } from './item-heading';
import { LotsCard } from './lots-card';
import { RemindersCard } from './reminders-card';

export function ItemDetailScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const item = useItem(itemId);
  return item ? <ItemDetail key={item.id} item={item} /> : <MissingItemScreen />;
}

function ItemDetail({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const actions = useActions();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const confirmDelete = useDeleteConfirmation();
  const [isUsedSheetOpen, setIsUsedSheetOpen] = useState(false);
  const openEntry = useAppState((state) => findOpenEntry(state.stored.stockpile, item.id));

  function openEditor(addedStock?: { quantity: string }): void {
    router.navigate({ pathname: '/item-editor', params: { itemId: item.id, ...addedStock } });
  }

  const deleteItem = useGuardedAction(async () => {
    if (!(await confirmDelete(item))) return false;
    closeScreen();
    actions.deleteItem(item);
    return true;
  });

  return (
    <ScreenLayout
      header={
        <StackHeader>
          <IconButton icon={Trash} accessibilityLabel={t('common.delete')} onPress={deleteItem} />
        </StackHeader>
      }
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            icon={Pencil}
            label={t('detail.edit')}
            flexGrow={1}
            onPress={() => openEditor()}
          />
          {isUsedUp(item) ? (
            <Button
              icon={Plus}
              label={t('detail.addStock')}
              flexGrow={12}
              onPress={() => openEditor({ quantity: String(openEntry?.quantityToBuy ?? 1) })}
            />
          ) : (
            <Button
              icon={CircleMinus}
              label={t('common.used')}
              onPress={() => setIsUsedSheetOpen(true)}
              flexGrow={12}
            />
          )}
        </ButtonRow>
      }
    >
      <ItemHeading item={item} />
      <LotsCard item={item} />
      <RemindersCard item={item} />
      <DetailsCard item={item} />
      {isUsedSheetOpen && <UsedSheet item={item} onClose={() => setIsUsedSheetOpen(false)} />}
    </ScreenLayout>
  );
}
