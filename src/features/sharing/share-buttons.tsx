import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useServices } from '@/services/services-context';
import { useActions, useAppState } from '@/store/store-context';
import { useDeviceAction } from '@/store/use-device-action';

interface ShareButtonsProps {
  shareCode: string;
  isFilePreferred: boolean;
}

export function ShareButtons({ shareCode, isFilePreferred }: ShareButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const { showNotice } = useActions();
  const today = useAppState((state) => state.today);
  const failureMessage = t('share.failed');

  const sendText = useDeviceAction(
    () => sharing.shareText(`${t('share.instruction')}\n${shareCode}`),
    failureMessage,
  );
  const sendFile = useDeviceAction(
    () => sharing.shareTextFile(`nutshelf-${today}.txt`, shareCode),
    failureMessage,
  );
  const copyCode = useDeviceAction(async () => {
    await clipboard.writeText(shareCode);
    showNotice(t('share.copied'));
  }, failureMessage);

  const textButton = { icon: Share, label: t('share.send'), onPress: sendText };
  const fileButton = { icon: FileText, label: t('share.sendFile'), onPress: sendFile };
  return (
    <>
      <Button {...(isFilePreferred ? fileButton : textButton)} />
      <ButtonRow>
        <Button
          variant="outlined"
          flexGrow={1}
          icon={Copy}
          label={t('share.copy')}
          onPress={copyCode}
        />
        <Button variant="outlined" flexGrow={1} {...(isFilePreferred ? textButton : fileButton)} />
      </ButtonRow>
    </>
  );
}
