import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts a loopback SMTP server that delivers nothing and hands each message to `onMail`.
 *
 * @param {object} options
 * @param {number} options.port
 * @param {(mail: {to: string, subject: string, text: string, html: string}) => void} options.onMail
 */
export async function startMailSink({ port, onMail }) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      const { to, subject, text, html } = await simpleParser(stream);
      onMail({ to: to.value[0].address, subject, text, html });
      acknowledge();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}
