import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_DIRECTORY = 'src/api/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.ts'))
    .map(path => join(CLIENT_DIRECTORY, path));
  return [OPENAPI_PATH, ...clientPaths.sort()].map(path => readFileSync(path, 'utf8')).join('');
}

const previousContents = readGeneratedFiles();
execSync('npm run --silent generate:api', { stdio: 'inherit' });

if (readGeneratedFiles() !== previousContents) {
  console.error(
    `${OPENAPI_PATH} or ${CLIENT_DIRECTORY} was out of date. Commit the regenerated files.`,
  );
  process.exitCode = 1;
}
