import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category } from '@/domain/item';
import { useAnnouncement } from '@/services/use-announcement';
import { spacing } from '@/shared/theme';
import { CategoryTile } from './CategoryTile';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  category?: Category;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, category, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {category && <CategoryTile category={category} />}
      <View style={styles.titles}>
        <Typography role="heading" variant="heading" isDense>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="small" tone="textSecondary" isDense>
            {subtitle}
          </Typography>
        )}
      </View>
      <IconButton icon={X} tone="text" accessibilityLabel={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  titles: { flex: 1, marginRight: -spacing.md },
});
