import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { getApiPort } from './server';

/** Runs a command of the development parent client for a demo school, and returns its output. */
export async function runParentCommand(schoolCode: string, ...commandArguments: string[]) {
  const options = ['--port', String(getApiPort()), '--school', schoolCode];
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'server', '--', 'parent', ...options, ...commandArguments],
    { cwd: resolve(__dirname, '../..') },
  );
  return stdout;
}
