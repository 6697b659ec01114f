const { execFileSync } = require('node:child_process');

const PSQL_OPTIONS = ['--no-psqlrc', '--set=ON_ERROR_STOP=1', '--tuples-only', '--no-align'];

/** Returns the output of psql, with one row a line. */
function runSql(databaseUrl, sql) {
  const options = { input: sql, stdio: 'pipe', encoding: 'utf8' };
  return execFileSync('psql', [...PSQL_OPTIONS, databaseUrl], options).trim();
}

module.exports = { runSql };
