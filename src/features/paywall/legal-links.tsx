import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { spacing } from '@/shared/theme';

/** The Terms and Privacy links, after `children`. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View style={styles.links}>
      {children}
      <Button variant="text" label={t('premium.terms')} onPress={() => router.navigate('/terms')} />
      <Button
        variant="text"
        label={t('premium.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -spacing.sm,
  },
});
