import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/schema.generated.ts'];

const previousContents = GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
const changedPaths = GENERATED_PATHS.filter(
  (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
);

if (changedPaths.length > 0) {
  console.error(
    `Regenerated to match the server's routes: ${changedPaths.join(', ')}. Commit the result.`,
  );
  process.exitCode = 1;
}
