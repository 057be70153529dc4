import { auditLedger } from '../ledger/audit.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ db }) => {
  for (const { description, violations } of await auditLedger(db)) {
    console.log(`${violations.length === 0 ? 'ok  ' : 'FAIL'}  ${description}`);
    for (const violation of violations) console.log(`      ${JSON.stringify(violation)}`);
    if (violations.length > 0) process.exitCode = 1;
  }
});
