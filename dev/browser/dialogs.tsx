import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/Dialog';
import { Typography } from '@/components/Typography';
import type { ConfirmationRequest } from '@/services/services';
import { spacing } from '@/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface OpenDialog extends ConfirmationRequest {
  isDestructive: boolean;
  resolve: (isConfirmed: boolean) => void;
}

const useOpenDialog = create<OpenDialog | null>(() => null);

export function requestBrowserConfirmation(
  request: ConfirmationRequest,
  isDestructive = true,
): Promise<boolean> {
  return new Promise((resolve) => useOpenDialog.setState({ ...request, isDestructive, resolve }));
}

export async function showSharedText(title: string, text: string): Promise<void> {
  const request = { title, message: text, confirmLabel: 'Copy text', cancelLabel: 'Cancel' };
  if (await requestBrowserConfirmation(request, false)) await navigator.clipboard.writeText(text);
}

/** Stands in for the system's alert and share sheet. */
export function BrowserDialogHost(): ReactNode {
  const dialog = useOpenDialog();
  if (!dialog) return null;

  function closeDialog(isConfirmed: boolean): void {
    useOpenDialog.setState(null);
    dialog?.resolve(isConfirmed);
  }

  return (
    <Dialog onClose={() => closeDialog(false)}>
      <View role="alertdialog" style={styles.content}>
        <Typography variant="heading">{dialog.title}</Typography>
        <Typography tone="textSecondary" numberOfLines={12}>
          {dialog.message}
        </Typography>
        <ButtonRow>
          <Button
            variant="outlined"
            label={dialog.cancelLabel}
            flexGrow={1}
            onPress={() => closeDialog(false)}
          />
          <Button
            variant={dialog.isDestructive ? 'destructive' : 'filled'}
            label={dialog.confirmLabel}
            flexGrow={1}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.xl },
});
