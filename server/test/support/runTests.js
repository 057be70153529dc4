import { spawnSync } from 'node:child_process';
import { exitOnSetupError } from '@manita/dev/postgres.js';
import { createTemplateDatabase } from '@manita/dev/temporaryDatabase.js';

// Each file has its own connection pools, which must fit in PostgreSQL's default limit of 100.
const TEST_OPTIONS = ['--test', '--test-reporter=spec', '--test-concurrency=3'];

// Node 20's test runner has no global setup.
const dropTemplateDatabase = await createTemplateDatabase().catch(exitOnSetupError);
const { status } = spawnSync(process.execPath, [...TEST_OPTIONS, ...process.argv.slice(2)], {
  stdio: 'inherit',
});
await dropTemplateDatabase();
process.exitCode = status ?? 1;
