import { expect } from '@playwright/test';

import { startMailSink } from '../../dev/backend/mailSink.js';
import { startWorker } from '../../dev/backend/worker.js';

const DELIVERY_TIMEOUT_MS = 45_000;

/** Starts the real Celery worker of `backend`, and collects the mail that it sends. */
export async function startMailbox(backend) {
  const mails = [];
  const sink = await startMailSink({ port: backend.smtpPort, onMail: (mail) => mails.push(mail) });
  const worker = startWorker(backend.serverOptions);

  return {
    /** Resolves with the oldest mail to `address`, and removes it from the mailbox. */
    async waitForMail(address) {
      const findMailIndex = () => mails.findIndex((mail) => mail.to === address);
      await expect
        .poll(findMailIndex, { message: `mail to ${address}`, timeout: DELIVERY_TIMEOUT_MS })
        .not.toBe(-1);
      return mails.splice(findMailIndex(), 1)[0];
    },
    async stop() {
      await worker.stop();
      await sink.stop();
    },
  };
}
