const { spawn } = require('node:child_process');
const { resolve } = require('node:path');
const { createInterface } = require('node:readline');

/** Global set-up: starts the API on a temporary database and exports `TEST_API_PORT`. */
module.exports = async function startServer() {
  const serverProcess = spawn(
    'poetry',
    ['-P', 'backend', 'run', 'python', '-m', 'dev.server', 'serve-tests'],
    { cwd: resolve(__dirname, '../..'), stdio: ['ignore', 'pipe', 'inherit'] },
  );
  globalThis.serverProcess = serverProcess;
  process.env.TEST_API_PORT = await new Promise((resolvePort, reject) => {
    createInterface(serverProcess.stdout).once('line', resolvePort);
    serverProcess.once('error', reject);
    serverProcess.once('exit', (code) => reject(new Error(`The API exited with code ${code}.`)));
  });
};
