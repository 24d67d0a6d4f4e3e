import { spawnServerTool } from './python.js';

const CELERY_ARGUMENTS = ['--app=tepore.worker', '--quiet'];

/**
 * Starts the Celery worker and, when `beatScheduleFile` is given, the scheduler of periodic tasks.
 *
 * @param {{beatScheduleFile?: string} & import('./python.js').ServerOptions} options
 */
export function startWorker({ beatScheduleFile, ...serverOptions }) {
  const commands = [['worker', '--pool=solo']];
  if (beatScheduleFile) {
    commands.push(['beat', `--schedule=${beatScheduleFile}`]);
  }

  const subprocesses = commands.map((command) =>
    spawnServerTool('celery', [...CELERY_ARGUMENTS, ...command], serverOptions),
  );

  return {
    async stop() {
      subprocesses.forEach((subprocess) => subprocess.kill());
      await Promise.all(subprocesses);
    },
  };
}
