import { defineConfig } from '@playwright/test';
import { findProgram } from '../scripts/programs.js';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../test-results/${process.pid}`,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findProgram('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--enable-unsafe-swiftshader',
        // Calls: a made-up camera and microphone, and media on loopback.
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
      ],
    },
  },
});
