import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../server/adapters/smtp';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { startMailStandIn } from './stand-in';

async function start() {
  const directory = await temporaryDirectory();
  const standIn = await startMailStandIn({ directory });
  const mailer = createSmtpMailer(
    { smtpUrl: standIn.smtpUrl, from: 'cover@insurer.example' },
    'https://cover.example.com',
  );
  onTestFinished(async () => {
    mailer.close();
    await standIn.close();
    await removeDirectory(directory);
  });
  return { directory, standIn, mailer };
}

test('lists what each address was sent over SMTP, newest first, also after a restart', async () => {
  const { directory, standIn, mailer } = await start();
  for (const [to, subject] of ['a1', 'b2', 'a3']) {
    await mailer.send({ to: `${to}@example.com`, subject, text: 'Hello' });
  }
  const restarted = await startMailStandIn({ directory });
  onTestFinished(() => restarted.close());
  for (const { list } of [standIn, restarted]) {
    expect(list('A@example.com').map(({ subject }) => subject)).toEqual(['3', '1']);
    expect(list().map(({ subject }) => subject)).toEqual(['3', '2', '1']);
  }
});

test.each(['用户@例子.example', 'rider@münchen.example', "o'brien+bike@example.com"])(
  'delivers text in any script to %s',
  async (to) => {
    const { standIn, mailer } = await start();
    await mailer.send({ to, subject: 'Škoda 東京', text: '<b>مرحبا</b>\n.\nend\n' });
    expect(standIn.list(to)).toEqual([
      { to, subject: 'Škoda 東京', text: '<b>مرحبا</b>\n.\nend\n' },
    ]);
  },
);

test('a line break in a subject adds no recipient', async () => {
  const { standIn, mailer } = await start();
  await mailer.send({ to: 'a@example.com', subject: 'Hi\r\nBcc: b@example.com', text: 'Hello' });
  expect(standIn.list()).toMatchObject([{ to: 'a@example.com', subject: 'Hi Bcc: b@example.com' }]);
});
