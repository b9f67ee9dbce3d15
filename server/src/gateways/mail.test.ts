import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../config/settings';
import { createMailer, isUndeliverable } from './mail';

const MAIL = { to: 'ann@example.com', subject: 'Hello', text: 'Hello' };

async function mailerTo(handlers) {
  const smtp = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true, ...handlers });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return createMailer(
    readSettings({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'hello@example.com' }),
  );
}

test('only a mail with an unsubscribe link has the one-click headers, and the link is not folded', async () => {
  const mails = [];
  const send = await mailerTo({ onData: async (stream, _, done) => done(null, void mails.push(await text(stream))) });
  const unsubscribeUrl = `https://drivers.example.com/mail/unsubscribe/${'a'.repeat(22)}/${'b'.repeat(43)}`;
  await send({ ...MAIL, unsubscribeUrl });
  await send(MAIL);
  expect(mails[0]).toContain(
    `List-Unsubscribe: <${unsubscribeUrl}>\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n`,
  );
  expect(mails[1]).not.toContain('List-Unsubscribe');
});

test.each([
  [550, '5.1.1 No such user', true],
  [550, '5.7.1 Relaying denied', false],
  [451, '4.3.0 Try later', false],
])('a recipient refused with %i %s is given up: %s', async (responseCode, reason, givenUp) => {
  const send = await mailerTo({ onRcptTo: (_, __, done) => done(Object.assign(new Error(reason), { responseCode })) });
  expect(await send(MAIL).catch(isUndeliverable)).toBe(givenUp);
});
