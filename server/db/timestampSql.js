/** Formats a timestamp as `Date#toJSON` does. On hot paths this saves parsing and formatting it. */
export function buildIsoTimestampSql(column) {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
