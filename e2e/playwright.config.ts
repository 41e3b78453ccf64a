import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './src/browser';

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
