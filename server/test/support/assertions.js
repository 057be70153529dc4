import assert from 'node:assert/strict';
import { ERROR_STATUSES } from '@manita/rules/errors.js';
import { pick } from 'es-toolkit';
import { auditLedger } from '../../ledger/audit.js';

export function assertError(reply, code) {
  assert.deepEqual([reply.status, reply.body.code], [ERROR_STATUSES[code], code]);
}

export function assertFieldError(reply, fieldName, code = 'validation_failed') {
  assertError(reply, code);
  assert.deepEqual(Object.keys(reply.body.fields), [fieldName]);
}

/** Compares only the properties that `expected` has. */
export function assertProperties(actual, expected) {
  assert.deepEqual(pick(actual, Object.keys(expected)), expected);
}

export async function assertBalance(member, expectedBalance) {
  assert.equal((await member.get('/wallet')).balance, expectedBalance);
}

export async function assertPost(viewer, post, expected) {
  assertProperties(await viewer.get(`/posts/${post.id}`), expected);
}

export async function listFailedAuditChecks(db) {
  const results = await auditLedger(db);
  return results.filter((result) => result.violations.length > 0).map((result) => result.name);
}

export async function assertAuditPasses({ db }) {
  assert.deepEqual(await listFailedAuditChecks(db), []);
}
