import { defineConfig } from '@playwright/test';
import { findProgram } from '../scripts/programs.js';

export const BROWSER_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--enable-unsafe-swiftshader',
  // Calls: a made-up camera and microphone, and media on loopback.
  '--use-fake-device-for-media-stream=fps=5',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../test-results/${process.pid}`,
  globalSetup: './support/template.ts',
  fullyParallel: true,
  // A test is a server and a browser, which seldom work at the same moment, and often both wait.
  workers: '125%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    // The layout is the same with a quarter of the pixels, all of which are drawn in software.
    deviceScaleFactor: 0.5,
    launchOptions: {
      // The whole browser draws its own toolbar for each context, which takes as long as many a test.
      executablePath: findProgram('chromium-headless-shell'),
      args: [...BROWSER_FLAGS, '--use-fake-ui-for-media-stream'],
    },
  },
});
