import axios from 'axios';
import { execa } from 'execa';

import { PROJECT_DIRECTORY } from './environment.js';
import { waitForUrl } from './network.js';

/**
 * Controls Expo's development server, which shares this process's terminal.
 *
 * @param {{port: number, onExit: (exitCode?: number) => void}} options
 */
export function createExpoProcess({ port, onExit }) {
  const url = `http://localhost:${port}`;
  let subprocess;

  async function requestPreviewBundle() {
    const { data: html } = await axios.get(url);
    const [, bundlePath] = html.match(/<script src="([^"]+)"/);
    // Expo prints a build error itself, and builds again once the source is corrected.
    await axios.get(`${url}${bundlePath}`, { validateStatus: null });
  }

  return {
    url,
    /** Resolves once the browser preview is built. */
    async start() {
      // --offline serves the local network without contacting Expo's servers.
      subprocess = execa('expo', ['start', '--offline', '--port', String(port), 'dev'], {
        cwd: PROJECT_DIRECTORY,
        preferLocal: true,
        stdio: 'inherit',
        reject: false,
      });
      subprocess.then(({ exitCode }) => onExit(exitCode));
      await waitForUrl(`${url}/status`, subprocess);
      await requestPreviewBundle();
    },
    async stop() {
      subprocess?.kill();
      await subprocess;
    },
  };
}
