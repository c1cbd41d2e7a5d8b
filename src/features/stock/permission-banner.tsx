import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectPermissionStatus } from '@/store/permission-actions';
import { useActions, useAppState } from '@/store/store-context';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { changePermission } = useActions();
  const permissionStatus = useAppState(selectPermissionStatus);
  if (permissionStatus !== 'denied') return null;

  return (
    <Banner
      tone="info"
      icon={BellOff}
      title={t('stock.permission.title')}
      message={t('stock.permission.message')}
      action={{ label: t('stock.permission.action'), onPress: () => void changePermission() }}
    />
  );
}
