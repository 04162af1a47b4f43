import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = 'backend/openapi.json backend/migrations frontend/api/generated';

function readGeneratedFiles(): Map<string, string> {
  const filePaths = execSync(`git ls-files --cached --others ${GENERATED_PATHS}`, {
    encoding: 'utf8',
  })
    .trim()
    .split('\n');
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousContents = readGeneratedFiles();
execSync('npm run generate:api && npm run generate:migration --prefix backend', {
  stdio: 'inherit',
});
const changedPaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousContents.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (changedPaths.length > 0) {
  console.error(`Generated files were out of date; commit these:\n${changedPaths.join('\n')}`);
  process.exitCode = 1;
}
