import { useTranslation } from 'react-i18next';
import type { Item } from '@/domain/item';
import { useServices } from './services-context';

export function useDeleteConfirmation(): (item: Item) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  return ({ name }) =>
    requestConfirmation({
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
}
