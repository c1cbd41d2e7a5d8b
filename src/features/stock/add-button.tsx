import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radius, size, useColors } from '@/shared/theme';

export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={t('stock.addItem')}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.primary, boxShadow: `0 4px 12px ${colors.scrim}` },
      ]}
    >
      <Icon icon={Plus} tone="onPrimary" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    width: size.header,
    height: size.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
