import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const WEB_DIRECTORY = path.resolve('build/e2e/web');

/** Builds the production web client that every worker's server serves. */
export default function buildWebClient() {
  execFileSync(
    'npx',
    ['vite', 'build', '--outDir', WEB_DIRECTORY, '--logLevel', 'error'],
    { stdio: 'inherit' },
  );
}
