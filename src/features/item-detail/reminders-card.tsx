import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import type { Item } from '@/domain/item';
import { listItemReminders } from '@/domain/item-reminders';
import { isUsedUp } from '@/domain/stock-list';
import { useServices } from '@/services/services-context';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { selectPermissionStatus } from '@/store/permission-actions';
import { buildDeviceReminderPlan } from '@/store/reminder-sync';
import { useActions, useAppState } from '@/store/store-context';

export function RemindersCard({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatters();
  const { platform } = useServices();
  const { changePermission } = useActions();
  const stored = useAppState((state) => state.stored);
  const permissionStatus = useAppState(selectPermissionStatus);
  const now = useAppState((state) => state.refreshedAt);
  const reminders = listItemReminders(item, buildDeviceReminderPlan(stored, platform, now), now);

  if (reminders.length === 0) {
    return (
      <Card title={t('detail.reminders')}>
        <ListRow
          icon={BellOff}
          title={t('detail.noReminders')}
          subtitle={t(isUsedUp(item) ? 'detail.noRemindersUsedUp' : 'detail.noRemindersNoExpiry')}
        />
      </Card>
    );
  }

  return (
    <>
      <Card title={t('detail.reminders')}>
        {permissionStatus !== 'granted' && (
          <ListRow
            icon={BellOff}
            title={t('detail.remindersOff')}
            isTitleBold
            value={t('stock.permission.action')}
            onPress={changePermission}
          />
        )}
        {reminders.map(({ kind, lot, date, status }) => (
          <ListRow
            key={`${kind}-${date}`}
            icon={kind === 'warning' ? Bell : BellRing}
            title={t(`detail.reminderKinds.${kind}`)}
            subtitle={joinFacts(
              item.lots.length > 1 && formatQuantity(lot.quantity, item.unit),
              status !== 'scheduled' && t(`detail.reminderStatuses.${status}`),
            )}
            value={t('detail.reminderTime', { date: formatDate(date) })}
          />
        ))}
      </Card>
      {reminders.some(({ status }) => status === 'deferred') && (
        <Footnote text={t('detail.deferredHint')} />
      )}
    </>
  );
}
