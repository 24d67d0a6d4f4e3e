import { expect } from '@playwright/test';

/** The prefix of the socket.io packet with which the server accepts a connection. */
const CONNECT_PACKET_PREFIX = '40';

const connectedPages = new WeakSet();

/** Call before `page` loads the app. */
export function observeSocket(page) {
  connectedPages.delete(page);
  page.on('websocket', (socket) => {
    socket.on('framereceived', ({ payload }) => {
      if (String(payload).startsWith(CONNECT_PACKET_PREFIX)) {
        connectedPages.add(page);
      }
    });
  });
}

/** Resolves once the server has accepted the socket of the app in `page`. */
export function waitForSocket(page) {
  return expect.poll(() => connectedPages.has(page), 'the app socket is connected').toBe(true);
}
