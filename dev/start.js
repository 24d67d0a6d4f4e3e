import { mkdirSync } from 'node:fs';
import path from 'node:path';

import open from 'open';

import { createApiProcess } from './backend/apiProcess.js';
import { buildServerEnvironment } from './backend/backend.js';
import { createDatabase, getDatabaseUrl } from './backend/database.js';
import { startMailSink } from './backend/mailSink.js';
import { migrateDatabase } from './backend/python.js';
import { startWorker } from './backend/worker.js';
import { loadEnvironment } from './environment.js';
import { createExpoProcess } from './expoProcess.js';
import { requireFreePort, startHttpServer } from './network.js';
import { DATA_DIRECTORY, readSavedState, writeSavedState } from './savedState.js';
import { DEMO_CREDENTIALS, seedDemoHistory } from './seed/demo.js';
import { ensureDemo } from './seed/restore.js';
import { SetupError } from './setupError.js';
import { createSimulatorApplication } from './simulator/httpApplication.js';
import { createSimulator } from './simulator/simulator.js';

const PORTS = { api: 8000, simulator: 8100, smtp: 1025, expo: 8081 };
// A phone on the same network must reach the API and the simulator's access point.
const ALL_INTERFACES = '0.0.0.0';
const SAVE_INTERVAL_MS = 2000;

const stopHandlers = [];
let isStopping = false;

async function stopServices(exitCode) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(stopHandlers.reverse().map((stop) => stop()));
  process.exit(exitCode);
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

async function startBackend() {
  const databaseUrl = getDatabaseUrl();
  const environment = buildServerEnvironment({
    databaseUrl,
    apiPort: PORTS.api,
    smtpPort: PORTS.smtp,
    dataDirectory: DATA_DIRECTORY,
  });
  await createDatabase(databaseUrl);
  await migrateDatabase({ environment });

  console.log('Starting the server and the simulated heaters');
  const mailSink = await startMailSink({ port: PORTS.smtp, onMail: printMail });
  const worker = startWorker({ environment, beatScheduleFile: path.join(DATA_DIRECTORY, 'beat') });
  const api = createApiProcess({ host: ALL_INTERFACES, port: PORTS.api, environment });
  stopHandlers.push(mailSink.stop, worker.stop, api.stop);
  await api.start();
  return { url: api.url, serverOptions: { environment } };
}

async function startSimulator({ serverUrl, heaters, progress }) {
  const simulator = createSimulator();
  heaters.forEach((heater) =>
    simulator.addHeater({ ...heater, registration: { ...heater.registration, serverUrl } }),
  );
  const saveState = () => writeSavedState({ progress, heaters: simulator.heaters });
  const saveTimer = setInterval(saveState, SAVE_INTERVAL_MS);
  stopHandlers.push(() => {
    clearInterval(saveTimer);
    saveState();
    simulator.stop();
  });

  const application = createSimulatorApplication(simulator);
  await startHttpServer(application, { host: ALL_INTERFACES, port: PORTS.simulator });
  return simulator;
}

async function uploadHistory({ simulator, progress }) {
  try {
    await seedDemoHistory({ simulator, now: new Date(progress.startedAt) });
    progress.pendingStep = null;
  } catch (error) {
    if (!isStopping) {
      const [cause] = error.errors ?? [error];
      console.error(`The demo history is incomplete until the next start: ${cause.message}`);
    }
  }
}

async function startExpo() {
  // Expo reads the terminal in raw mode, so Ctrl-C reaches only Expo.
  const expo = createExpoProcess({ port: PORTS.expo, onExit: stopServices });
  stopHandlers.push(expo.stop);
  await expo.start();
  return expo.url;
}

function printSummary(previewUrl) {
  console.log(`
Tepore is running. Press Ctrl-C to stop it.

  App         ${previewUrl}  (on a phone: scan the QR code)
  Demo login  ${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}
  Heaters     http://localhost:${PORTS.simulator}
  API         http://localhost:${PORTS.api}
  Mail        printed here
`);
}

async function startServices() {
  loadEnvironment();
  await Promise.all(Object.values(PORTS).map(requireFreePort));
  mkdirSync(DATA_DIRECTORY, { recursive: true });

  const backend = await startBackend();
  const { heaters, progress } = readSavedState();
  const simulator = await startSimulator({ serverUrl: backend.url, heaters, progress });
  await ensureDemo({ backend, simulator, progress });
  // Not awaited: the app is usable while the history loads.
  if (progress.pendingStep === 'history') {
    uploadHistory({ simulator, progress });
  }

  const previewUrl = await startExpo();
  printSummary(previewUrl);
  // Unlike this call, `expo start --web` exits on a machine that has no desktop.
  await open(previewUrl);
}

['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => stopServices(0)));

try {
  await startServices();
} catch (error) {
  if (!isStopping) {
    console.error(error instanceof SetupError ? error.message : error.stack);
  }
  await stopServices(1);
}
