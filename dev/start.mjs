import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { apiPort, expoEnvironment, metroPort, previewPort } from './environment.js';

const PYTHON_COMMAND = 'poetry -P backend run python';

function requireCommand(command, failureMessage) {
  if (spawnSync(command, { shell: true, stdio: 'ignore' }).status !== 0) {
    console.error(failureMessage);
    process.exit(1);
  }
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

requireCommand('poetry --version', 'Poetry is missing. Install Poetry 2.2 or later.');
requireCommand(
  `${PYTHON_COMMAND} -c "import chalkline"`,
  'The server’s packages are missing. Run: poetry -C backend install',
);

const { status } = spawnSync(`${PYTHON_COMMAND} -m dev.server prepare`, {
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) {
  process.exit(1);
}

console.log(`
  Browser preview  http://localhost:${previewPort}
  Phone (Metro)    exp://${findLanAddress() ?? 'localhost'}:${metroPort}
  API              http://localhost:${apiPort}
  Test logins      dev/README.md
`);

const { result } = concurrently(
  [
    { name: 'api', command: `${PYTHON_COMMAND} -m dev.server serve --port ${apiPort}` },
    { name: 'phone', command: `expo start dev/phone --port ${metroPort}`, env: expoEnvironment },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${previewPort}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
