import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Toilet from 'lucide-react-native/icons/toilet';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Household, TARGET_DAY_OPTIONS } from '@/domain/household';
import { useAppState } from '@/store/store-context';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Chip } from './Chip';
import { HouseholdCountRow } from './HouseholdCountRow';
import { ListRow } from './ListRow';

interface HouseholdCardProps {
  title?: string;
  onChange: (changes: Partial<Household>) => void;
}

export function HouseholdCard({ title, onChange }: HouseholdCardProps): ReactNode {
  const { t } = useTranslation();
  const household = useAppState((state) => state.stored.household);
  return (
    <Card title={title}>
      <HouseholdCountRow
        icon={Users}
        title={t('household.members')}
        count={household.members}
        onChange={(members) => onChange({ members })}
      />
      <ListRow icon={ShieldCheck} title={t('household.target')} hasControls>
        <ButtonRow>
          {TARGET_DAY_OPTIONS.map((targetDays) => (
            <Chip
              key={targetDays}
              role="radio"
              label={t('common.days', { count: targetDays })}
              isSelected={household.targetDays === targetDays}
              onPress={() => onChange({ targetDays })}
            />
          ))}
        </ButtonRow>
      </ListRow>
      <HouseholdCountRow
        icon={Toilet}
        title={t('household.toiletUses')}
        subtitle={t('household.toiletUsesHint')}
        count={household.toiletUsesPerPersonDay}
        onChange={(toiletUsesPerPersonDay) => onChange({ toiletUsesPerPersonDay })}
      />
    </Card>
  );
}
