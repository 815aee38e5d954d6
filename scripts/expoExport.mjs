import { execFileSync } from 'node:child_process';

/**
 * Compiles the app into a folder, with no network. Run it from the project's root.
 * @param {string[]} platforms
 * @param {string} folder
 * @param {Record<string, string>} [settings]
 */
export function expoExport(platforms, folder, settings) {
  const options = [...platforms.flatMap((platform) => ['-p', platform]), '--output-dir', folder];
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', ...options], {
    // Callers keep stdout for their results: `npm pack` prints the tarball's name there.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}
