const { getDatabaseUrl } = require('./database-url');

console.log(getDatabaseUrl(process.argv[2]));
