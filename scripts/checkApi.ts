/** Fails if regenerating the OpenAPI file and the app's API types changes either. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/shared/api/schema.generated.ts',
];

const readGeneratedFiles = (): string =>
  GENERATED_PATHS.map(path => readFileSync(path, 'utf8')).join();

const previousContents = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
if (readGeneratedFiles() !== previousContents) {
  console.error(
    `${GENERATED_PATHS.join(' and ')} were stale and are now regenerated. Commit them.`,
  );
  process.exit(1);
}
