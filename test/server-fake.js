import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';

import { buildProfile } from './builders';
import defaultContent from './fixtures/content.json';
import { matchTemplate } from './openapi/operations';
import { requestLog } from './openapi/requestLog';

/**
 * An in-memory API behind axios's transport interface. A handler takes { body, params, pathParams }
 * and returns the response body (null for 204), or throws the result of createHttpError.
 */
export function createServerFake({
  clock,
  records = [],
  isPremium = false,
  content = defaultContent,
}) {
  const versions = new Map();
  const handlers = new Map();
  let revision = 0;

  const server = {
    profile: buildProfile({ premiumTier: isPremium ? 'lifetime' : 'free' }),
    content,
    isReachable: true,
    requests: [],

    /** @param {string} route Such as 'GET /jobs/{id}'. */
    setHandler: (route, handler) => handlers.set(route, handler),

    /** Refuses the next request to route, and then answers as before. */
    failOnce(route, status, code) {
      const handler = handlers.get(route);
      handlers.set(route, () => {
        handlers.set(route, handler);
        throw createHttpError(status, code);
      });
    },

    /** Also stands for a write by another device. */
    writeChanges(changes) {
      revision++;
      for (const change of changes) {
        const isStale = versions.get(change.id)?.change.updatedAt >= change.updatedAt;
        if (!isStale) versions.set(change.id, { change, revision });
      }
      return { revision };
    },

    listRecords: (type) =>
      listChanges(0).filter((change) => change.type === type && !change.deleted),

    async httpAdapter(config) {
      if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      const method = config.method.toUpperCase();
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { line: `${method} ${config.url}`, body, params: config.params };
      server.requests.push(request);
      requestLog.push({ method, path: config.url, query: config.params, body });
      const responseBody = await handleRequest(request);
      const status = responseBody === null ? 204 : 200;
      return { status, headers: {}, data: JSON.stringify(responseBody) };
    },
  };

  function handleRequest(request) {
    for (const [route, handler] of handlers) {
      const pathParams = matchTemplate(route, request.line);
      if (pathParams) return handler({ ...request, pathParams });
    }
    throw createHttpError(404, 'not_found');
  }

  function listChanges(since) {
    return [...versions.values()]
      .filter((version) => version.revision > since)
      .map(({ change }) => change);
  }

  handlers
    .set('POST /auth/code', () => null)
    .set('POST /auth/verify', () => ({ token: randomUUID(), profile: server.profile }))
    .set('DELETE /auth/session', () => null)
    .set('DELETE /account', () => null)
    .set('GET /health', () => ({ serverTime: new Date(clock.getNow()).toISOString() }))
    .set('GET /content', () => server.content)
    .set('GET /sync', ({ params }) => ({
      records: listChanges(params.since).filter((change) => !change.deleted),
      tombstones: listChanges(params.since).filter((change) => change.deleted),
      cursor: revision,
      hasMore: false,
      profile: server.profile,
      serverTime: new Date(clock.getNow()).toISOString(),
    }))
    .set('PUT /records/{type}/{id}', ({ body }) => server.writeChanges([body]))
    .set('DELETE /records/{type}/{id}', ({ pathParams, params }) =>
      server.writeChanges([{ ...pathParams, ...params, deleted: true }]),
    )
    .set('POST /records/batch', ({ body }) =>
      server.writeChanges([
        ...body.tombstones.map((tombstone) => ({ ...tombstone, deleted: true })),
        ...body.records,
      ]),
    )
    .set('POST /purchases', () => Object.assign(server.profile, { premiumTier: 'lifetime' }));

  server.writeChanges(records);
  return server;
}

export function createHttpError(status, code) {
  return new AxiosError(code, undefined, undefined, undefined, {
    status,
    data: { code, message: code },
  });
}
