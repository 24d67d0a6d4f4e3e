import path from 'node:path';

import express from 'express';

import { PROJECT_DIRECTORY } from '../../dev/environment.js';
import { startHttpServer } from '../../dev/network.js';

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');

/** Playwright's global setup: serves the output of `npm run build:preview`, unless PREVIEW_URL is set. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const application = express()
    .use(express.static(BUILD_DIRECTORY))
    // A deep link has no file of its own: the app resolves it.
    .use((_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }));

  const server = await startHttpServer(application);
  process.env.PREVIEW_URL = server.url;
  return server.stop;
}
