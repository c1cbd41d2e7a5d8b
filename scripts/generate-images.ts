import { readFileSync } from 'node:fs';
import { DARK_COLORS, LIGHT_COLORS } from '@/shared/colors';
import { launchChromium } from './preview/chromium';

interface ImageSpec {
  artwork: 'mascot' | 'mascot-silhouette';
  sizePx: number;
  /** The share of the image that the artwork spans. Android masks all but the central 61%. */
  artworkPercent: number;
  backdropCss?: string;
}

const IMAGES: Record<string, ImageSpec> = {
  icon: {
    artwork: 'mascot',
    sizePx: 1024,
    artworkPercent: 82,
    backdropCss: `background: ${LIGHT_COLORS.primaryContainer}`,
  },
  'adaptive-icon': { artwork: 'mascot', sizePx: 1024, artworkPercent: 56 },
  'monochrome-icon': { artwork: 'mascot-silhouette', sizePx: 1024, artworkPercent: 50 },
  'notification-icon': { artwork: 'mascot-silhouette', sizePx: 96, artworkPercent: 96 },
  splash: createSplashSpec(LIGHT_COLORS.primaryContainer),
  'splash-dark': createSplashSpec(DARK_COLORS.primaryContainer),
};

function createSplashSpec(circleColor: string): ImageSpec {
  return {
    artwork: 'mascot',
    sizePx: 1024,
    artworkPercent: 76,
    backdropCss: `background: ${circleColor}; border-radius: 50%`,
  };
}

async function generateImages(): Promise<void> {
  const browser = await launchChromium();
  for (const [name, { artwork, sizePx, artworkPercent, backdropCss = '' }] of Object.entries(
    IMAGES,
  )) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<style>
      div { position: fixed; inset: 0; display: grid; place-items: center; ${backdropCss} }
      svg { width: ${artworkPercent}vw; height: ${artworkPercent}vw }
    </style><div>${readFileSync(`assets/artwork/${artwork}.svg`, 'utf8')}</div>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
