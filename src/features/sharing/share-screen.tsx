import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { encodeShareCode, MAX_CHAT_MESSAGE_LENGTH } from '@/domain/share-code';
import { buildSharePayload } from '@/domain/share-payload';
import { useServices } from '@/services/services-context';
import { useAppState } from '@/store/store-context';
import { ShareButtons } from './share-buttons';
import { ShareCodeCard } from './share-code-card';

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const router = useRouter();
  const stockpile = useAppState((state) => state.stored.stockpile);
  const result = useMemo(
    () => encodeShareCode(buildSharePayload(stockpile, getNow())),
    [stockpile, getNow],
  );
  const header = <StackHeader title={t('share.title')} />;

  if (stockpile.items.length === 0) {
    return (
      <ScreenLayout header={header}>
        <EmptyState
          scene="envelope"
          title={t('share.emptyTitle')}
          message={t('share.emptyMessage')}
        >
          <Button
            icon={Plus}
            label={t('stock.addItem')}
            onPress={() => router.navigate('/item-editor')}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }

  if (!result.ok) {
    return (
      <ScreenLayout header={header}>
        <EmptyState
          scene="warning"
          title={t('share.tooLargeTitle')}
          message={t('share.tooLargeMessage')}
        >
          <Button label={t('startup.goToStock')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenLayout>
    );
  }

  const isTooLongForChat = result.shareCode.length > MAX_CHAT_MESSAGE_LENGTH;
  return (
    <ScreenLayout
      header={header}
      footer={<ShareButtons shareCode={result.shareCode} isFilePreferred={isTooLongForChat} />}
    >
      {isTooLongForChat && (
        <Banner tone="warning" title={t('share.longTitle')} message={t('share.longMessage')} />
      )}
      <EmptyState
        scene="success"
        title={t('share.headline')}
        message={t('share.message')}
        isCompact
      >
        <ShareCodeCard shareCode={result.shareCode} itemCount={stockpile.items.length} />
      </EmptyState>
    </ScreenLayout>
  );
}
