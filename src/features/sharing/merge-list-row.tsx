import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ItemSummary } from '@/components/ItemSummary';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { MergeRow } from '@/domain/merge-plan';
import { useLocalization } from '@/shared/i18n/localization-context';
import { spacing, useColors } from '@/shared/theme';
import { useItemTitle } from '@/store/use-item-title';
import { describeMergeRow } from './merge-row-text';

interface MergeListRowProps {
  row: MergeRow;
  isSelected: boolean;
  onToggle: (incomingId: string) => void;
}

export function MergeListRow({ row, isSelected, onToggle }: MergeListRowProps): ReactNode {
  const colors = useColors();
  const { details, remark } = describeMergeRow(row, useLocalization());
  const item = row.kind === 'new' ? row.incoming : row.local;
  const title = useItemTitle(item);

  const summary = (
    <ItemSummary category={item.category} title={row.kind === 'changed' ? title : item.name}>
      {details.map((detail) => (
        <Typography key={detail} variant="small" tone="textSecondary">
          {detail}
        </Typography>
      ))}
      {remark && (
        <Typography variant="captionBold" tone={row.kind === 'new' ? 'statusExpiring' : 'primary'}>
          {remark}
        </Typography>
      )}
    </ItemSummary>
  );

  if (row.kind === 'unchanged') {
    return (
      <View accessible style={styles.row}>
        {summary}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(row.incoming.id)}
      style={styles.row}
    >
      {summary}
      <View
        style={[
          styles.checkbox,
          isSelected
            ? { backgroundColor: colors.primary }
            : { borderWidth: 2, borderColor: colors.controlBorder },
        ]}
      >
        {isSelected && <Icon icon={Check} tone="onPrimary" size={18} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  checkbox: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
});
