import { button, confirm, row, shown, tab, write } from './support/controls';
import { expect, snap, test, testProgram } from './support/fixtures';
import { inspect } from './support/inspect';
import { befriend, say, scrollUpTo, SUPPER } from './support/social';

const at = { lat: 46.87, lng: -113.99 };

test('an accepted request opens a chat with notifications and unread counts, and a removal closes it', async ({
  driver,
}) => {
  const ann = await driver({ displayName: 'Ann Okafor', at, truckType: 'reefer' });
  const bo = await driver({ displayName: 'Bo Lindqvist', at });
  const annPage = await ann.open(`/driver/${bo.id}`);
  const boPage = await bo.open('/friends');
  await button(annPage, 'Add friend').click();
  await expect(button(annPage, 'Cancel request')).toBeVisible();
  await expect(button(boPage, 'Accept')).toBeVisible();
  await snap(boPage, 'friend-requests');
  await button(boPage, 'Accept').click();
  await expect(button(boPage, 'Message Ann Okafor')).toBeVisible();
  await snap(boPage, 'friends');

  await button(annPage, 'Message').click();
  await write(annPage, 'Coffee at the fuel desk in ten?');
  const notification = shown(boPage, 'Ann Okafor: Coffee at the fuel desk in ten?');
  await expect(notification).toBeInViewport();
  await boPage.getByRole('tab', { name: 'Chats, 1 new' }).click();
  await expect(notification).not.toBeInViewport();
  await expect(shown(boPage, 'Coffee at the fuel desk in ten?')).toBeVisible();
  await snap(boPage, 'chats');
  await boPage.getByRole('button', { name: /Ann Okafor.*Coffee/ }).click();
  await write(boPage, 'On my way');
  await expect(shown(annPage, 'On my way')).toBeVisible();
  await expect.poll(async () => (await bo.call('GET', '/conversations')).conversations[0].unread).toBe(0);
  await snap(annPage, 'conversation');

  const annAgain = await ann.open('/friends');
  await expect(button(annAgain, 'Message Bo Lindqvist')).toBeVisible();
  await button(annAgain, 'Notices, 1 new').click();
  await expect(shown(annAgain, 'Bo Lindqvist accepted your friend request')).toBeVisible();
  await snap(annAgain, 'notices');

  await bo.call('DELETE', `/friends/${ann.id}`);
  await expect(annPage.getByText('this chat is read-only')).toBeVisible();
});

test('the Friends tab declines, cancels and removes, and the other side sees each at once', async ({ driver }) => {
  const [ann, asker, asked, friend] = await Promise.all(
    ['Ann', 'Bo', 'Cy', 'Di'].map((displayName) => driver({ displayName, at })),
  );
  await asker.call('POST', '/friend-requests', { toId: ann.id });
  await ann.call('POST', '/friend-requests', { toId: asked.id });
  await befriend(ann, friend);
  const page = await ann.open('/friends');
  for (const [other, before, act] of [
    [asker, 'Cancel request', () => button(page, 'Decline').click()],
    [asked, 'Accept', () => button(page, 'Cancel request').click()],
    [
      friend,
      'Message',
      () =>
        button(page, 'Remove Di')
          .click()
          .then(() => confirm(page, 'Remove friend')),
    ],
  ]) {
    const theirs = await other.open(`/driver/${ann.id}`);
    await expect(button(theirs, before)).toBeVisible();
    await act();
    await expect(button(theirs, 'Add friend')).toBeVisible();
  }
  await expect(shown(page, 'No friends yet')).toBeVisible();
  await snap(page, 'friends-none');
});

testProgram(
  'a long group chat opens at its end, pages back, and rides out a server restart',
  async ({ driver, server }) => {
    const host = await driver({ displayName: 'Marisol' });
    const guest = await driver({ displayName: 'Dev' });
    const plan = { title: 'Supper at the diner', category: 'meal', ...at, startAt: 'now', durationMin: 60 };
    const { id, chatGroupId } = await host.call('POST', '/activities', plan);
    await guest.call('POST', `/activities/${id}/join`);
    const hostSays = (...bodies) => say(server, host, chatGroupId, ...bodies);
    await hostSays(...Array.from({ length: 110 }, (_, index) => `#${index + 1}`));

    const page = await guest.open(`/chat/${chatGroupId}`);
    await expect(shown(page, '#110')).toBeInViewport();
    await scrollUpTo(page, button(page, 'Show earlier messages'));
    await button(page, 'Show earlier messages').click();
    await scrollUpTo(page, shown(page, '#1'));

    await server.kill();
    await write(page, 'Save me a seat');
    await expect(shown(page, 'Sending…')).toBeInViewport();
    await snap(page, 'group-chat');
    await server.start();
    await hostSays('Booth-4');
    await expect(shown(page, 'Booth-4')).toBeInViewport();
    await expect(shown(page, 'Sending…')).toHaveCount(0);
    await expect(shown(page, 'Save me a seat')).toHaveCount(1);

    await guest.call('POST', `/activities/${id}/leave`);
    await expect(shown(page, 'This chat is not available')).toBeVisible();
    await snap(page, 'chat-gone');
  },
);

test('Friends keeps a very long surname in one piece on a small phone, and offers My link', async ({ driver }) => {
  const surname = 'Featherstonehaugh';
  const ann = await driver({ at });
  await befriend(ann, await driver({ displayName: `Bartholomew ${surname}`, at, truckType: 'tanker' }));
  await befriend(ann, await driver({ displayName: 'W'.repeat(30) }));
  await (
    await driver({ displayName: 'Amrit Sohal', at, truckType: 'flatbed' })
  ).call('POST', '/friend-requests', { toId: ann.id });
  const page = await ann.open('/friends');
  const name = shown(page, `Bartholomew ${surname}`);
  await expect(name).toBeVisible();
  await inspect(page, 'friends-long-names');
  const pieces = await name.evaluate(({ firstChild: text }, { length }) => {
    const range = new Range();
    range.setStart(text, text.length - length);
    range.setEnd(text, text.length);
    return range.getClientRects().length;
  }, surname);
  expect(pieces).toBe(1);
  await button(page, 'My link').click();
  await expect(page.getByLabel('QR code of the link')).toBeVisible();
});

test('each notification toggle silences its own kind, lasts a restart, and leaves the counts alone', async ({
  driver,
  server,
}) => {
  const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
  const chat = await befriend(bo, ann);
  const { id } = await bo.call('POST', '/activities', SUPPER);
  await ann.call('POST', `/activities/${id}/join`);
  let round = 0;
  const kinds = {
    Messages: [/^Bo: /, () => say(server, bo, chat, `Hello ${round}`)],
    'Friend requests': [
      /sent you a friend request/,
      async () => (await driver()).call('POST', '/friend-requests', { toId: ann.id }),
    ],
    'Activity changes': [/Supper/, () => bo.call('PATCH', `/activities/${id}`, { durationMin: 60 + 15 * round })],
  };
  const page = await ann.open('/settings');
  const toggle = (name) => page.getByRole('switch', { name });
  async function flip(name, leftOn) {
    await toggle(name).click();
    const on = async () => Object.values((await ann.call('GET', '/me')).notifications).filter(Boolean).length;
    await expect.poll(on).toBe(leftOn);
  }

  for (const [silenced, [words, cause]] of Object.entries<any>(kinds)) {
    round++;
    await flip(silenced, 2);
    const connected = page
      .waitForEvent('websocket')
      .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
    await page.reload();
    await connected;
    await expect(toggle(silenced)).not.toBeChecked();
    await page.evaluate(() => {
      const note = () => (window.announced += document.querySelector('[role=alert]')?.textContent + '\n');
      new MutationObserver(note).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    await cause();
    for (const [name, [otherWords, otherCause]] of Object.entries<any>(kinds)) {
      if (name === silenced) continue;
      await otherCause();
      await expect(page.getByRole('alert').getByText(otherWords)).toBeInViewport();
    }
    expect((await page.evaluate(() => window.announced)).split('\n')).not.toContainEqual(expect.stringMatching(words));
    await flip(silenced, 3);
  }

  await button(page, 'Back').click();
  // Three messages, and a line in the group chat for each of the three changes.
  await expect(tab(page, 'Chats, 6 new')).toBeVisible();
  await say(server, bo, chat, 'Tap me');
  // A toast that takes another's place rests for a moment, and Playwright does not wait for that on an alert.
  await page.locator('[role=alert]:not([aria-disabled])', { hasText: 'Bo: Tap me' }).click();
  await expect(page.getByLabel('Write a message')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, 'Notices, \\d+ new').click();
  await expect(shown(page, 'Driver sent you a friend request')).toHaveCount(3);
});
