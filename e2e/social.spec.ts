import { button, confirm, shown, write } from './support/controls';
import { expect, snap, test } from './support/fixtures';
import { befriend, say } from './support/social';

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
});

test('a long group chat opens at its end, pages back, and rides out a server restart', async ({ driver, server }) => {
  const host = await driver({ displayName: 'Marisol' });
  const guest = await driver({ displayName: 'Dev' });
  const plan = { title: 'Supper at the diner', category: 'meal', ...at, startAt: 'now', durationMin: 60 };
  const { id, chatGroupId } = await host.call('POST', '/activities', plan);
  await guest.call('POST', `/activities/${id}/join`);
  const hostSays = (...bodies) => say(server, host, chatGroupId, ...bodies);
  await hostSays(...Array.from({ length: 110 }, (_, index) => `#${index + 1}`));

  const page = await guest.open(`/chat/${chatGroupId}`);
  await expect(shown(page, '#110')).toBeInViewport();
  async function scrollUpTo(target) {
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -20_000);
      await expect(target).toBeInViewport({ timeout: 1000 });
    }).toPass();
  }
  await scrollUpTo(button(page, 'Show earlier messages'));
  await button(page, 'Show earlier messages').click();
  await scrollUpTo(shown(page, '#1'));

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
});
