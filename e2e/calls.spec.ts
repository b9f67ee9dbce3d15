import { RING_TIME } from '@tds/contract';
import {
  arrived,
  callSays,
  callScreen,
  expectMedia,
  friends,
  inspectCall,
  isRinging,
  openForCalls,
  startCall,
  tracksOf,
} from './support/calls';
import { button, confirm, row, shown } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { aimAt, befriend, say, tapTwice, unreadOf } from './support/social';

test.describe.configure({ timeout: 240_000 });

const toggle = (page, name) => page.getByRole('switch', { name });

test('a video call carries sound and pictures both ways, and its switches work', async ({ driver }) => {
  const [ann, bo] = await friends(driver);
  const [annPage, boPage] = [await openForCalls(ann, `/driver/${bo.id}`), await openForCalls(bo, '/chats')];
  await row(boPage, 'Ann Okafor').click();
  await boPage.getByLabel('Write a message').fill('Half a thought');
  await snap(annPage, 'call-buttons-profile');
  await snap(boPage, 'call-buttons-chat');

  await button(annPage, 'Video call').click();
  await callSays(annPage, 'Ringing…');
  await callSays(boPage, 'is calling you');
  expect([await isRinging(boPage), await tracksOf(boPage)]).toEqual([true, []]);
  await snap(boPage, 'call-incoming');
  await button(boPage, 'Answer').click();
  for (const page of [annPage, boPage]) {
    await callSays(page, 'Connected');
    await expectMedia(page);
    expect((await arrived(page)).route).not.toContain('relay');
    expect(await isRinging(page)).toBe(false);
    await expect(page.locator('video').first()).toHaveJSProperty('paused', false);
  }
  await inspectCall(annPage, 'call-video');

  for (const name of ['Mute', 'Camera', 'Speaker']) await toggle(annPage, name).click();
  expect(await tracksOf(annPage)).toEqual(['off', 'off']);
  expect(await annPage.evaluate(() => window.seen.players[0].muted)).toBe(true);
  await expect(shown(boPage, 'Their microphone is off')).toBeVisible();
  await expect(boPage.locator('video')).toHaveCount(1);
  for (const name of ['Mute', 'Camera', 'Speaker']) await toggle(annPage, name).click();
  await expect(boPage.locator('video')).toHaveCount(2);

  await button(boPage, 'Hide the call').click();
  await expect(boPage.getByLabel('Write a message')).toHaveValue('Half a thought');
  await expectMedia(boPage);
  await snap(boPage, 'call-hidden');
  await button(boPage, 'Back to call').click();
  await button(boPage, 'End call').click();
  for (const page of [annPage, boPage]) {
    await callSays(page, 'Call ended');
    expect(await tracksOf(page)).toEqual(['ended', 'ended']);
  }
  await inspectCall(annPage, 'call-ended');
});

test('a call is declined, then rings out while a third driver finds the line busy', async ({ driver }) => {
  const [ann, bo] = await friends(driver);
  const cy = await driver({ displayName: 'Cy' });
  await befriend(cy, bo);
  const [annPage, cyPage] = [await openForCalls(ann, `/driver/${bo.id}`), await openForCalls(cy, `/driver/${bo.id}`)];
  const boPage = await openForCalls(bo, '/friends');
  await button(boPage, 'Remove Ann Okafor').click();
  await button(annPage, 'Voice call').click();
  await button(boPage, 'Decline').click();
  await callSays(annPage, 'Call declined');
  // The open question made way for the call, and is back.
  await confirm(boPage, 'Cancel');

  await button(annPage, 'Call again').click();
  await callSays(annPage, 'Ringing…');
  await button(cyPage, 'Voice call').click();
  await callSays(cyPage, 'They are on another call');
  await boPage.reload();
  await callSays(boPage, 'is calling you');
  await callSays(annPage, 'No answer', 2 * RING_TIME);
  await expect(callScreen(boPage)).toHaveCount(0);
  expect(await isRinging(boPage)).toBe(false);
  await boPage.getByRole('button', { name: /^Notices/ }).click();
  await row(boPage, 'Missed call from Ann Okafor').click();
  await expect(button(boPage, 'Voice call')).toBeVisible();
});

test('a second device stops ringing when the first answers, and can end the call', async ({ driver }) => {
  const [ann, bo] = await friends(driver);
  const annPage = await openForCalls(ann, `/driver/${bo.id}`);
  const phone = await openForCalls(bo, '/friends');
  const tablet = await openForCalls(await driver({ email: bo.email }), '/friends');
  await annPage.evaluate(() => (window.seen.losesNext = '"offer"'));
  await startCall(annPage, phone, 'Voice call');
  await expectMedia(phone, { video: false });
  await button(tablet, 'Back to call').click();
  await callSays(tablet, /on another device/);
  expect(await isRinging(tablet)).toBe(false);
  await button(tablet, 'End call').click();
  await callSays(phone, 'Call ended');
});

const sent = (page, event) =>
  page.evaluate((name) => window.seen.sent.filter((frame) => frame.includes(`"${name}"`)).length, event);

test('two taps on Answer or on End call are one, and End call just after the friend’s rings nobody', async ({
  driver,
}) => {
  const [ann, bo] = await friends(driver);
  const [annPage, boPage] = [await openForCalls(ann, '/friends'), await openForCalls(bo, '/friends')];
  await button(annPage, 'Call Bo Lindqvist').click();
  await tapTwice(button(boPage, 'Answer'));
  for (const page of [annPage, boPage]) await callSays(page, 'Connected');
  expect([await sent(boPage, 'call:accept'), await sent(boPage, 'call:end')]).toEqual([1, 0]);

  const endCall = await aimAt(button(annPage, 'End call'));
  await tapTwice(button(boPage, 'End call'));
  for (const page of [annPage, boPage]) await callSays(page, 'Call ended');
  // Even a tap that comes after the keys have stopped resting.
  await expect(button(annPage, 'Call again')).toBeEnabled();
  await endCall();
  await expect(callScreen(annPage)).toHaveCount(0);
  expect([await sent(annPage, 'call:invite'), await sent(boPage, 'call:invite')]).toEqual([1, 0]);
});

test('a message under the Call screen stays unread with a cue, and a hidden call says that it was declined', async ({
  driver,
  server,
}) => {
  const [ann, bo, chat] = await friends(driver);
  const [annPage, boPage] = [await openForCalls(ann, `/chat/${chat}`), await openForCalls(bo, '/friends')];
  await button(annPage, 'Voice call').click();
  await callSays(annPage, 'Ringing…');
  await say(server, bo, chat, 'Backing in, one minute');
  await expect(button(callScreen(annPage), 'New message')).toBeEnabled();
  await snap(annPage, 'call-new-message');
  expect([await unreadOf(ann), await sent(annPage, 'conversation:read')]).toEqual([1, 0]);
  await button(annPage, 'New message').click();
  await expect(shown(annPage, 'Backing in, one minute')).toBeInViewport();
  await expect.poll(() => unreadOf(ann)).toBe(0);

  await expect(button(annPage, 'Back to call')).toContainText('Ringing…');
  await button(boPage, 'Decline').click();
  const bar = row(annPage, 'Bo Lindqvist · Call declined');
  await expect(bar).toBeVisible();
  await snap(annPage, 'call-hidden-declined');
  await bar.click();
  await expect(bar).toHaveCount(0);
});
