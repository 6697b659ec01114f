/** Returns the address of databaseName on the PostgreSQL server that DATABASE_URL names. */
function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

module.exports = { getDatabaseUrl };
