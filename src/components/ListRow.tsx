import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/shared/text-scale';
import { size, spacing } from '@/shared/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  isTitleBold?: boolean;
  /** Set when `children` are controls, which a screen reader must reach one by one. */
  hasControls?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
}

/** A row of a `Card`. `value` and `children` follow the title, or wrap below it. */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  isTitleBold,
  hasControls,
  isExpanded,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      <Icon icon={icon} />
      <View style={styles.content}>
        <View style={[styles.text, hasLargeText && styles.fullWidth]}>
          <Typography variant={isTitleBold ? 'bodyBold' : 'body'}>{title}</Typography>
          {Boolean(subtitle) && (
            <Typography variant="small" tone="textSecondary">
              {subtitle}
            </Typography>
          )}
        </View>
        {value && (
          <Typography variant="small" tone="textSecondary">
            {value}
          </Typography>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!hasControls} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="button" aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      {content}
      <View style={isExpanded && styles.expandedChevron}>
        <Icon icon={ChevronRight} tone="textSecondary" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '34%' },
  fullWidth: { flexBasis: '100%' },
  expandedChevron: { transform: [{ rotate: '90deg' }] },
});
