import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const WORKSPACE_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'app');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

/** Returns the command's standard output. npm scripts have `react-native` on their PATH. */
export function runReactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync('react-native', [command, ...flags], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
