import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { SheetHeader } from '@/components/SheetHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { Typography } from '@/components/Typography';
import { useServices } from '@/services/services-context';
import { selectPermissionStatus } from '@/store/permission-actions';
import { useActions, useAppState } from '@/store/store-context';

const PERMISSION_TONES = {
  granted: 'positive',
  denied: 'warning',
  undetermined: 'neutral',
} as const;

export function NotificationsCard(): ReactNode {
  const { t } = useTranslation();
  const isAndroid = useServices().platform === 'android';
  const { changePermission, setStockCheckEnabled } = useActions();
  const permissionStatus = useAppState(selectPermissionStatus);
  const isStockCheckEnabled = useAppState((state) => state.stored.isStockCheckEnabled);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <>
      <Card title={t('settings.reminders')}>
        <ListRow icon={Bell} title={t('settings.notifications')} onPress={changePermission}>
          <Badge
            tone={PERMISSION_TONES[permissionStatus]}
            label={t(`settings.permissionStatuses.${permissionStatus}`)}
          />
        </ListRow>
        {isAndroid && (
          <SwitchRow
            icon={CalendarCheck}
            title={t('settings.stockCheck')}
            subtitle={t('settings.stockCheckHint')}
            isOn={isStockCheckEnabled}
            onChange={setStockCheckEnabled}
          />
        )}
        {isAndroid && (
          <ListRow
            icon={CircleQuestionMark}
            title={t('settings.unusedApp.row')}
            onPress={() => setIsHelpOpen(true)}
          />
        )}
      </Card>
      {isHelpOpen && <UnusedAppSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}

function UnusedAppSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useActions();
  return (
    <ModalSheet onClose={onClose}>
      <SheetHeader title={t('settings.unusedApp.row')} onClose={onClose} />
      <Typography tone="textSecondary">{t('settings.unusedApp.message')}</Typography>
      <Card>
        <ListRow icon={Settings} title={t('settings.unusedApp.openStep')} />
        <ListRow icon={ToggleLeft} title={t('settings.unusedApp.switchStep')} />
      </Card>
      <Button label={t('settings.unusedApp.open')} onPress={openSystemSettings} />
    </ModalSheet>
  );
}
