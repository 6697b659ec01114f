/** Faults that put a Device in a loading or error state. page.unrouteAll ends those of requests. */

import { API_URL } from '../../e2e/support/addresses';

export function stallRequests({ page }, pathGlob) {
  return page.route(API_URL + pathGlob, () => {});
}

export function failRequests({ page }, pathGlob, { status, code }) {
  return page.route(API_URL + pathGlob, (route) =>
    route.fulfill({ status, json: { code, message: 'injected failure' } }),
  );
}

export function failAdapter({ page }, { adapterName, methodName, code }) {
  return page.evaluate(
    (fault) => {
      globalThis.devAdapters[fault.adapterName][fault.methodName] = () =>
        Promise.reject(Object.assign(new Error('injected failure'), { code: fault.code }));
    },
    { adapterName, methodName, code },
  );
}
