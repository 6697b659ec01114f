import { requestLog } from './requestLog';
import { findRequestViolations } from './violations';

// Checked after the test, because the app would handle an exception in the transport as an outage.
afterEach(() => {
  expect(requestLog.splice(0).flatMap(findRequestViolations)).toEqual([]);
});
