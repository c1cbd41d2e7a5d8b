import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Typography } from '@/components/Typography';
import { radius, spacing, useColors } from '@/shared/theme';

const PREVIEW_LENGTH = 52;

interface ShareCodeCardProps {
  shareCode: string;
  itemCount: number;
}

export function ShareCodeCard({ shareCode, itemCount }: ShareCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // A non-breaking hyphen lets the preview fill each line.
  const previewText = `${shareCode.slice(0, PREVIEW_LENGTH).replace(/-/g, '\u2011')}…`;
  return (
    <>
      <Card layout="padded">
        <View accessible style={styles.header}>
          <Typography variant="bodyBold">{t('share.code')}</Typography>
          <Badge tone="positive" label={t('common.items', { count: itemCount })} />
        </View>
        <View aria-hidden style={[styles.preview, { backgroundColor: colors.surfaceMuted }]}>
          <Typography variant="small" tone="textSecondary" isDense style={styles.code}>
            {previewText}
          </Typography>
        </View>
      </Card>
      <IconText icon={Lock} tone="textSecondary" text={t('share.privacy')} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  preview: { padding: spacing.md, borderRadius: radius.tile },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
