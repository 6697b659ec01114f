import { getDatabaseUrl } from '../../scripts/database-url';
import { runSql } from '../../scripts/run-sql';

// The process id lets several ranges of seeds run at once.
export const DATABASE_NAME = `stayward_simulation_${process.pid}`;
const BACKUP_NAME = `${DATABASE_NAME}_backup`;

export function executeSql(sql, databaseName = DATABASE_NAME) {
  runSql(getDatabaseUrl(databaseName), sql);
}

export function backUpDatabase() {
  copyDatabase(DATABASE_NAME, BACKUP_NAME);
}

export function restoreDatabase() {
  copyDatabase(BACKUP_NAME, DATABASE_NAME);
}

export function dropDatabases() {
  for (const name of [DATABASE_NAME, BACKUP_NAME]) {
    executeSql(`DROP DATABASE IF EXISTS ${name}`, 'postgres');
  }
}

/** Closes the server's connections, as a database restart would. */
function copyDatabase(sourceName, targetName) {
  executeSql(
    `ALTER DATABASE ${DATABASE_NAME} ALLOW_CONNECTIONS false;
     SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${DATABASE_NAME}' AND usename = current_user;
     DROP DATABASE IF EXISTS ${targetName};
     CREATE DATABASE ${targetName} TEMPLATE ${sourceName};
     ALTER DATABASE ${DATABASE_NAME} ALLOW_CONNECTIONS true;`,
    'postgres',
  );
}
