import { fileURLToPath } from 'node:url';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const WEB_DIR = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

export const LAUNCH: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
};

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
};
