import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { Typography } from '@/components/Typography';
import type { PendingReminder, Reminders } from '@/services/reminders';
import { radius, spacing, useColors } from '@/shared/theme';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DataControls, type DataControlsProps } from './data-controls';
import { SettingControls } from './setting-controls';

/** A thin handle on the left edge of the screen, which opens the menu. */
export function DeveloperMenu({ environment, onRestart }: DataControlsProps): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        style={styles.handleArea}
      >
        <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      </Pressable>
      {isOpen && (
        <Dialog onClose={() => setIsOpen(false)}>
          <View style={styles.content}>
            <Button
              variant="outlined"
              label="Close developer menu"
              onPress={() => setIsOpen(false)}
            />
            <DataControls environment={environment} onRestart={onRestart} />
            <SettingControls settings={environment.settings} onRestart={onRestart} />
            <PendingReminderList reminders={environment.services.reminders} />
          </View>
        </Dialog>
      )}
    </>
  );
}

function PendingReminderList({ reminders }: { reminders: Reminders }): ReactNode {
  const [pendingReminders, setPendingReminders] = useState<PendingReminder[]>([]);
  useEffect(
    () => void reminders.listPending().then(setPendingReminders, console.warn),
    [reminders],
  );

  return (
    <FormField label={`Pending reminders (${pendingReminders.length})`}>
      {pendingReminders.map(({ id, fireAt, title, body }) => (
        <Typography key={id} variant="caption">
          {`${fireAt.toLocaleString()}\n${title}: ${body}`}
        </Typography>
      ))}
    </FormField>
  );
}

const styles = StyleSheet.create({
  handleArea: { position: 'absolute', left: 0, top: '45%', width: spacing.lg, paddingLeft: 2 },
  handle: { width: spacing.xs, height: spacing.xxxl, borderRadius: radius.full, opacity: 0.5 },
  content: { gap: spacing.md, padding: spacing.lg },
});
