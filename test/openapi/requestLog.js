/** The { method, path, query, body } of each request that a server fake got in the current test. */
export const requestLog = [];
