import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { HouseholdCard } from '@/components/HouseholdCard';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { useActions } from '@/store/store-context';
import { FamilyCard } from './family-card';
import { NotificationsCard } from './notifications-card';
import { PlanCard } from './plan-card';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { updateHousehold } = useActions();
  const router = useRouter();
  return (
    <ScreenLayout isTab header={<TabHeader title={t('tabs.settings')} />}>
      <HouseholdCard
        title={t('household.title')}
        onChange={(changes) => updateHousehold({ ...changes, configured: true })}
      />
      <NotificationsCard />
      <FamilyCard />
      <PlanCard />
      <Card title={t('settings.about')}>
        <ListRow
          icon={Lock}
          title={t('legal.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon={FileText}
          title={t('legal.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
        <ListRow icon={Info} title={t('settings.version')} value={Constants.expoConfig?.version} />
      </Card>
    </ScreenLayout>
  );
}
