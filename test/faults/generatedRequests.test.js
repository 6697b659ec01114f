import * as fc from 'fast-check';

import { createRequestArbitrary, listEdgeValues } from './support/arbitraries';
import { setUpDeployment } from './support/Deployment';
import { buildRecordOfEachType } from './support/records';
import { OPERATIONS } from '../openapi/operations';
import { buildPdf } from '../uploads';

const SEED = Number(process.env.FIRST_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.REQUEST_COUNT ?? 100);
const RECORD_SCHEMAS = OPERATIONS.find(({ operationId }) => operationId === 'put_record')
  .requestBody.content['application/json'].schema.oneOf;
// The production binary has no purchase verifier, and an SMTP server can refuse an odd address.
const EXPECTED_OUTAGE_CODES = ['purchases_unavailable', 'mail_unavailable'];

const deployment = setUpDeployment();

beforeAll(() => deployment.server.importSamples());

const isServerError = ({ status, body }) =>
  status >= 500 && !EXPECTED_OUTAGE_CODES.includes(body.code);

test.each(OPERATIONS)(
  '$method $path answers generated requests as documented',
  async (operation) => {
    const client = await deployment.createClient();
    const hasInput = operation.requestBody || operation.parameters.length > 0;

    const property = fc.asyncProperty(
      createRequestArbitrary(operation),
      async ({ line, ...options }) => {
        expect(isServerError(await client.sendRequest(line, options))).toBe(false);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: hasInput ? REQUEST_COUNT : 2 });
  },
);

test.each(RECORD_SCHEMAS.map(({ properties }) => [properties.type.enum[0], properties]))(
  'each boundary value in each field of %s is refused, or stored and readable',
  async (type, { id, type: typeSchema, ...fieldSchemas }) => {
    const client = await deployment.createClient();
    const records = [...buildRecordOfEachType(), await client.attachFile(buildPdf(2048))];
    await client.fetchBody('POST /records/batch', { body: { records } });
    const record = records.find((candidate) => candidate.type === type);
    const edits = Object.entries(fieldSchemas).flatMap(([field, schema]) =>
      listEdgeValues(schema).map((value) => ({ [field]: value })),
    );

    const failedEdits = [];
    for (const [index, edit] of edits.entries()) {
      const updatedAt = new Date(Date.parse(record.updatedAt) + index + 1);
      const responses = [
        await client.putRecord({ ...record, updatedAt, ...edit }),
        await client.sendRequest('GET /sync'),
      ];
      if (responses.some(isServerError)) failedEdits.push(edit);
    }

    expect(failedEdits).toEqual([]);
  },
);
