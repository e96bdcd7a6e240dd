// Starts the server, Metro for phones and the browser preview. Ctrl-C stops all three.
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import concurrently from 'concurrently';

const SERVER_HOST = process.env.SERVER_HOST ?? '127.0.0.1';
const PORTS = {
  SERVER_PORT: Number(process.env.SERVER_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8090),
};
const { SERVER_PORT, METRO_PORT, PREVIEW_PORT } = PORTS;

const exitWithMessage = (message: string): never => {
  console.error(message);
  process.exit(1);
};

const checkServerPackages = (): void => {
  const { error, status } = spawnSync(
    'poetry',
    ['-P', 'server', 'run', 'hereabouts-server', '--help'],
    { stdio: 'ignore' },
  );
  if (error) {
    exitWithMessage(
      'Poetry was not found. Install Poetry 2, then run: poetry -P server install',
    );
  }
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are missing. Run: poetry -P server install",
    );
  }
};

const isPortFree = (port: number): Promise<boolean> =>
  new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });

const checkPorts = async (): Promise<void> => {
  for (const [variable, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(
        `Port ${port} is in use. Stop the program that uses it, or run: ${variable}=${port + 1} npm run dev`,
      );
    }
  }
};

const startProcesses = async (): Promise<void> => {
  const apiUrl = `http://127.0.0.1:${SERVER_PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  console.log(
    `Preview  ${previewUrl}\nServer   ${apiUrl}\nMetro    http://localhost:${METRO_PORT}\n`,
  );
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `poetry -P server run hereabouts-server serve --host ${SERVER_HOST} --port ${SERVER_PORT}`,
        env: { CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${PREVIEW_PORT}` },
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${METRO_PORT}`,
      },
      {
        name: 'preview',
        command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        env: { PREVIEW_API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  await result.catch(() => process.exit(1));
};

checkServerPackages();
checkPorts().then(startProcesses);
