import { execa } from 'execa';

export const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a project tool quietly. If it fails, its output is in the error. */
export async function run(
  command: string,
  args: string[],
  options: { cwd?: string; env?: Record<string, string> } = {},
): Promise<void> {
  await execa(command, args, { preferLocal: true, cwd: options.cwd, env: { ...EXPO_ENV, ...options.env } });
}
