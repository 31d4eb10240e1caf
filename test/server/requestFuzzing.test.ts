import { requestLine } from '@salver/core/api/route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRequestSchema } from '../../bench/support/sampleRequests';
import { createPopulatedAgency } from '../support/populatedAgency';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { callEndpoint, endpoints } from './support/endpoints';
import { createRequestArbitrary } from './support/requestArbitraries';

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 24);
const INVALID_PERCENT = 25;

const env = await setUpTestEnv();

const cases = endpoints.map((endpoint) => [endpoint.key, endpoint]);

test.each(cases)('%s never responds with a 5xx', async (_, endpoint) => {
  const agency = await createPopulatedAgency(env, 'Fuzz');
  const user = ['manage', 'organise'].includes(endpoint.access) ? agency.manager : agency.worker;
  const schema = getRequestSchema(endpoint.definition);
  const requests = fc.oneof(
    createRequestArbitrary(schema, agency.ids, 0),
    createRequestArbitrary(schema, agency.ids, INVALID_PERCENT),
  );
  await fc.assert(
    fc.asyncProperty(requests, async (input) => {
      const { status } = await callEndpoint(user, endpoint, input);
      expect(status).toBeLessThan(500);
    }),
    { numRuns: schema.required.length > 0 ? RUN_COUNT : 1, endOnFailure: true },
  );
});

test.each([
  {
    name: 'truncated JSON',
    contentType: 'application/json',
    body: '{"name":',
    expectedKey: 'malformed',
  },
  { name: 'an empty body', contentType: 'application/json', body: '', expectedKey: 'malformed' },
  {
    name: 'a __proto__ key',
    contentType: 'application/json',
    body: '{"__proto__":{}}',
    expectedKey: 'malformed',
  },
  {
    name: 'deep nesting',
    contentType: 'application/json',
    body: '['.repeat(100_000) + ']'.repeat(100_000),
    expectedKey: 'invalid',
  },
  {
    name: 'an unsupported content type',
    contentType: 'text/xml',
    body: '<a/>',
    expectedKey: 'malformed',
  },
  {
    name: 'a body over 1 MB',
    contentType: 'application/json',
    body: ' '.repeat(1_100_000),
    expectedKey: 'too_large',
  },
])(
  'a request with $name is refused as $expectedKey',
  async ({ contentType, body, expectedKey }) => {
    const { manager } = await env.createAgency();
    const { method, url } = requestLine('POST /skills', {});
    const headers = { ...(await manager.getHeaders()), 'content-type': contentType };
    const response = await fetch(env.url + url, { method, headers, body });
    expect(await response.json()).toMatchObject({ key: expectedKey });
  },
);
