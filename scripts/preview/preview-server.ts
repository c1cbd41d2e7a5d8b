import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Browser } from 'playwright-core';
import sirv from 'sirv';
import { runExpoExport } from '../expo-export';
import { launchChromium } from './chromium';

export interface Preview {
  origin: string;
  browser: Browser;
  close: () => Promise<void>;
}

/** Exports the browser preview, serves it on the loopback interface and launches Chromium. */
export async function startPreview(): Promise<Preview> {
  runExpoExport('--platform', 'web', 'dev');
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromium();
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    browser,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
