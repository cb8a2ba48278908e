// Runs every generator, and fails when one of them changes a file.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'server/migrations',
  'src/api/schema.d.ts',
  'src/database/migrations',
];
const GENERATOR_COMMANDS = [
  'npm run generate:api',
  'npm run generate:migrations',
  'npm run generate:migrations --prefix server',
];

function readGeneratedFiles(): Map<string, string> {
  const listing = execSync(`git ls-files --cached --others ${GENERATED_PATHS.join(' ')}`);
  const filePaths = listing.toString().trim().split('\n');
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousContents = readGeneratedFiles();
for (const command of GENERATOR_COMMANDS) execSync(command);
const changedPaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousContents.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (changedPaths.length > 0) {
  throw new Error(
    `Generated files were out of date and are now updated: ${changedPaths.join(', ')}`,
  );
}
console.log('Generated files are up to date.');
