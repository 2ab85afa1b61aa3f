import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

const OFFLINE_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command to its end, and throws with its output if it fails. */
export function runExpoCommand(
  commandArguments: string[],
  { workingDirectory = PROJECT_DIRECTORY, environment = {} } = {},
): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI_PATH, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`expo ${commandArguments[0]} exited with status ${status}\n${stdout}${stderr}`);
  }
}

/** Starts an Expo command that shares this process's terminal. */
export function spawnExpoCommand(commandArguments: string[]): ChildProcess {
  return spawn(process.execPath, [CLI_PATH, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: OFFLINE_ENVIRONMENT,
    stdio: 'inherit',
  });
}
