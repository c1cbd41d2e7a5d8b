import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/services/services-context';
import { useLocalization } from '@/shared/i18n/localization-context';
import { useActions, useAppState } from '@/store/store-context';
import { useDeviceAction } from '@/store/use-device-action';
import { buildPrintPage } from './print-page';

export function FamilyCard(): ReactNode {
  const localization = useLocalization();
  const { sharing } = useServices();
  const { showNotice } = useActions();
  const router = useRouter();
  const items = useAppState((state) => state.stored.stockpile.items);
  const household = useAppState((state) => state.stored.household);
  const today = useAppState((state) => state.today);
  const { t } = localization;

  const printList = useDeviceAction(async () => {
    if (items.length === 0) showNotice(t('print.empty'));
    else await sharing.printHtml(buildPrintPage({ items, household, today, localization }));
  }, t('print.failed'));

  return (
    <Card title={t('settings.family')}>
      <ListRow icon={Share} title={t('settings.share')} onPress={() => router.navigate('/share')} />
      <ListRow
        icon={Download}
        title={t('settings.import')}
        onPress={() => router.navigate('/import')}
      />
      <ListRow icon={Printer} title={t('settings.print')} onPress={printList} />
    </Card>
  );
}
