import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '@/shared/theme';
import { BACKGROUND_TASKS } from '@/store/app-store';
import { useAppState } from '@/store/store-context';
import { Banner } from './Banner';

export function TaskFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const failedTasks = useAppState((state) => state.failedTasks);
  const task = BACKGROUND_TASKS.find((candidate) => failedTasks[candidate]);
  const retryTask = task && failedTasks[task];
  if (!retryTask) return null;

  return (
    <View style={styles.container}>
      <Banner
        tone={task === 'save' ? 'error' : 'warning'}
        title={t(`taskFailures.${task}.title`)}
        message={t(`taskFailures.${task}.message`)}
        action={{ label: t('common.retry'), onPress: retryTask }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingBottom: spacing.md },
});
