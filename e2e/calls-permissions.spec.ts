import { findProgram } from '../scripts/programs.js';
import { BROWSER_FLAGS } from './playwright.config';
import { callSays, expectMedia, friends, inspectCall, openForCalls, startCall } from './support/calls';
import { button, row, shown } from './support/controls';
import { expect, snap, test } from './support/fixtures';

// The headless shell cannot grant the microphone and refuse the camera.
test.use({ launchOptions: { executablePath: findProgram('chromium'), args: BROWSER_FLAGS } });
test.describe.configure({ timeout: 240_000 });

test('without the microphone there is help and no call, and without the camera a call goes on', async ({ driver }) => {
  const [ann, bo] = await friends(driver);
  const annPage = await openForCalls(ann, '/chats', ['geolocation'], { viewport: { width: 320, height: 568 } });
  const boPage = await openForCalls(bo, '/friends');
  await row(annPage, 'Bo Lindqvist').click();
  await snap(annPage, 'call-buttons-small');
  await button(annPage, 'Video call').click();
  await expect(shown(annPage, 'A call needs the microphone.')).toBeVisible();
  expect(await annPage.evaluate(() => window.seen.sent.join())).not.toContain('call:invite');
  await inspectCall(annPage, 'call-no-microphone');

  await annPage.context().grantPermissions(['microphone']);
  await startCall(annPage, boPage, 'Call again');
  await expect(annPage.getByText('The camera is not available')).toBeVisible();
  await expectMedia(annPage);
  await expectMedia(boPage, { video: false });
  await snap(annPage, 'call-no-camera');
  await snap(boPage, 'call-connected');

  await bo.call('POST', '/blocks', { userId: ann.id });
  for (const page of [annPage, boPage]) await callSays(page, 'Call ended');
});
