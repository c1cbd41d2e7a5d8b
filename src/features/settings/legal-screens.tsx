import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MascotCard } from '@/components/MascotCard';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { Typography } from '@/components/Typography';

const PAGE_SECTIONS = {
  privacy: ['storage', 'backup', 'sharing', 'notifications', 'purchases'],
  terms: ['purpose', 'reliability', 'subscription', 'licenses'],
} as const;

export function PrivacyScreen(): ReactNode {
  return <LegalScreen page="privacy" />;
}

export function TermsScreen(): ReactNode {
  return <LegalScreen page="terms" />;
}

function LegalScreen({ page }: { page: keyof typeof PAGE_SECTIONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<StackHeader isModal title={t(`legal.${page}.title`)} />}>
      <MascotCard
        mood="neutral"
        title={t(`legal.${page}.headline`)}
        message={t(`legal.${page}.summary`)}
      />
      {PAGE_SECTIONS[page].map((section) => (
        <Card key={section} layout="padded">
          <Typography role="heading" variant="bodyBold">
            {t(`legal.sections.${section}.title`)}
          </Typography>
          <Typography variant="small" tone="textSecondary">
            {t(`legal.sections.${section}.body`)}
          </Typography>
        </Card>
      ))}
    </ScreenLayout>
  );
}
