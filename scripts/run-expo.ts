import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs Expo CLI in the current directory, without its network checks or telemetry. Rejects
 * unless it exits with code 0.
 */
export async function runExpo(
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  // Node runs the CLI's script directly: on Windows, the `expo` executable needs a shell.
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    const cause = signal ? `signal ${signal}` : `exit code ${exitCode}`;
    throw new Error(`"expo ${expoArguments.join(' ')}" ended with ${cause}`);
  }
}
