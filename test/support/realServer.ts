import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXECUTABLE = path.join(
  __dirname,
  '../../server/.venv/bin/hereabouts-server',
);
const URL_PATTERN = /running on (http:\/\/\S+) /;
const START_TIMEOUT_MS = 60_000;

export interface RealServer {
  url: string;
  /** Holds the SQLite database and its write-ahead log. */
  dataDirectory: string;
  /** Returns everything written to stdout and stderr so far. */
  readLogs(): string;
  /** Ends the process and deletes `dataDirectory`. */
  stop(): Promise<void>;
}

/** Starts the Python server on loopback with an empty database. Port 0 picks a free port. */
export const startServer = async (
  environment: Record<string, string> = {},
  port = 0,
): Promise<RealServer> => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hereabouts-'));
  const child = spawn(EXECUTABLE, ['serve', '--port', String(port)], {
    env: {
      ...process.env,
      DATABASE_URL: `sqlite:///${path.join(dataDirectory, 'hereabouts.db')}`,
      RATE_LIMIT_SYNC: '1000000/minute',
      RATE_LIMIT_PLACES: '1000000/minute',
      RATE_LIMIT_NEW_LISTS: '1000000/minute',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let logs = '';

  const stop = async (): Promise<void> => {
    if (child.kill()) {
      await once(child, 'close');
    }
    await rm(dataDirectory, { recursive: true, force: true });
  };

  let startTimer: NodeJS.Timeout | undefined;
  const urlPromise = new Promise<string>((resolve, reject) => {
    const rejectStart = (reason: string): void =>
      reject(new Error(`The server did not start: ${reason}\n${logs}`));
    const appendLog = (chunk: Buffer): void => {
      logs += chunk.toString();
      const match = URL_PATTERN.exec(logs);
      if (match) {
        resolve(match[1]);
      }
    };
    child.stdout.on('data', appendLog);
    child.stderr.on('data', appendLog);
    child.on('error', error =>
      rejectStart(`${error.message}. Run "poetry -P server install".`),
    );
    child.on('close', exitCode => rejectStart(`exitCode=${exitCode}`));
    startTimer = setTimeout(rejectStart, START_TIMEOUT_MS, 'timeout');
  });

  try {
    return { url: await urlPromise, dataDirectory, readLogs: () => logs, stop };
  } catch (error) {
    await stop();
    throw error;
  } finally {
    clearTimeout(startTimer);
  }
};
