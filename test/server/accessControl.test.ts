// Generated from the route table, so a new route or socket call is covered without an edit here.
import { can } from '@salver/core/rules/permissions';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createApiUser } from '../../bench/support/apiUser';
import { listIdFields, resolveIds } from '../../bench/support/sampleRequests';
import { createPopulatedAgency, WORKER_HOME } from '../support/populatedAgency';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { getAgencyRows } from './support/databaseSnapshot';
import { callEndpoint, endpoints } from './support/endpoints';

/** Entities whose records each role may use only if they are its own. */
const PRIVATE_ENTITIES = {
  coordinator: ['payslip', 'file', 'notice', 'conversation', 'session', 'signInMethod'],
  colleague: [
    'payslip',
    'file',
    'notice',
    'conversation',
    'session',
    'signInMethod',
    'assignment',
    'attendance',
  ],
};

const env = await setUpTestEnv();
const target = await createPopulatedAgency(env, 'Targetmark');
const initialTargetRows = await getAgencyRows(env.db, target.id);

const isMemberEndpoint = ({ access }) => access !== 'public' && access !== 'account';
const isPermitted = (user, endpoint) => !isMemberEndpoint(endpoint) || can(user, endpoint.access);
const fillAgencyIds = (agency, sample) => resolveIds(sample, ({ entity }) => agency.ids[entity]);

/** Returns the response body as text. A zip file, such as a workbook, is decompressed. */
function getResponseText({ body }) {
  if (!body?.bytes) return JSON.stringify(body);
  const isZip = body.bytes.toString('latin1', 0, 2) === 'PK';
  const contents = isZip ? Object.values(unzipSync(body.bytes)) : [body.bytes];
  return Buffer.concat(contents).toString();
}

function findLeakedValues(response, input, privateValues) {
  const responseText = getResponseText(response);
  const requestText = JSON.stringify(input);
  return privateValues.filter(
    (value) => responseText.includes(value) && !requestText.includes(value),
  );
}

async function expectRejected(user, endpoint, expectedStatus) {
  for (const sample of endpoint.samples) {
    const { status } = await callEndpoint(user, endpoint, fillAgencyIds(target, sample));
    expect(status).toBe(expectedStatus);
  }
}

const protectedEndpoints = endpoints.filter(({ access }) => access !== 'public');

describe.each(protectedEndpoints.map((endpoint) => [endpoint.key, endpoint]))(
  '%s',
  (_, endpoint) => {
    const { samples } = endpoint;
    const permittedRole = isPermitted(target.manager, endpoint) ? 'manager' : 'worker';

    test('rejects an anonymous caller with 401', async () => {
      await expectRejected(createApiUser(env, { agencyId: target.id }), endpoint, 401);
    });

    const forbiddenRoles = [
      'manager',
      'coordinator',
      'colleague',
      'deactivatedManager',
      'deactivatedWorker',
    ].filter((role) => !isPermitted(target[role], endpoint));
    test.each(forbiddenRoles)('rejects the %s with 403', async (role) => {
      await expectRejected(target[role], endpoint, 403);
    });

    if (isMemberEndpoint(endpoint)) {
      test("rejects another agency's manager who names this agency with 404", async () => {
        const { accountId } = (await env.createAgency()).manager;
        await expectRejected(createApiUser(env, { accountId, agencyId: target.id }), endpoint, 404);
      });
    }

    test(`isolates this agency's records from another agency's ${permittedRole}`, async () => {
      const other = await createPopulatedAgency(env, 'Othermark');
      const privateValues = [target.marker, ...Object.values(target.ids)];
      for (const sample of samples) {
        // Each id in turn is the target's. The last request, with no path, uses only the caller's.
        for (const { path: foreignPath } of [...listIdFields(sample), {}]) {
          const input = resolveIds(
            sample,
            ({ entity, path }) => (path === foreignPath ? target : other).ids[entity],
          );
          const response = await callEndpoint(other[permittedRole], endpoint, input);
          expect(response.status, foreignPath).toBeLessThan(500);
          expect(findLeakedValues(response, input, privateValues), foreignPath).toEqual([]);
          if (foreignPath?.startsWith('params')) expect(response.status, foreignPath).toBe(404);
        }
      }
      const otherRowsText = (await getAgencyRows(env.db, other.id)).join();
      expect(privateValues.filter((value) => otherRowsText.includes(value))).toEqual([]);
      expect(await getAgencyRows(env.db, target.id)).toEqual(initialTargetRows);
    });

    const permittedPeers = ['colleague', 'coordinator'].filter((role) =>
      isPermitted(target[role], endpoint),
    );
    test.each(permittedPeers)("keeps a worker's personal records from the %s", async (role) => {
      const agency = await createPopulatedAgency(env, 'Peermark');
      const privateEntities = PRIVATE_ENTITIES[role];
      const privateValues = [
        ...privateEntities.map((entity) => agency.ids[entity]),
        ...Object.values(WORKER_HOME).map(String),
        ...(role === 'colleague' ? [agency.worker.email, agency.worker.phone] : []),
      ];
      for (const sample of samples) {
        const input = fillAgencyIds(agency, sample);
        const response = await callEndpoint(agency[role], endpoint, input);
        const hasPrivateIdInPath = listIdFields(sample.params ?? {}).some(({ entity }) =>
          privateEntities.includes(entity),
        );
        expect(findLeakedValues(response, input, privateValues)).toEqual([]);
        if (hasPrivateIdInPath) expect(response.status).toBe(404);
      }
    });

    if (isPermitted(target.colleague, endpoint) && listIdFields(samples).length > 0) {
      test("does not let a colleague change a worker's rows", async () => {
        const agency = await createPopulatedAgency(env, 'Peermark');
        const workerIds = ['member', ...PRIVATE_ENTITIES.colleague].map(
          (entity) => agency.ids[entity],
        );
        const getWorkerRows = async () =>
          (await getAgencyRows(env.db, agency.id)).filter((row) =>
            workerIds.some((id) => row.includes(id)),
          );
        const initialRows = await getWorkerRows();
        for (const sample of samples) {
          await callEndpoint(agency.colleague, endpoint, fillAgencyIds(agency, sample));
        }
        expect(await getWorkerRows()).toEqual(initialRows);
      });
    }

    // The control for the tests above, which would also pass if the samples never reached a record.
    if (listIdFields(samples).length > 0) {
      test("accepts the sample ids from the records' owner", async () => {
        for (const sample of samples) {
          const agency = await createPopulatedAgency(env, 'Ownermark');
          const owners = [agency.worker, agency.manager].filter((user) =>
            isPermitted(user, endpoint),
          );
          const responses = [];
          for (const owner of owners) {
            responses.push(await callEndpoint(owner, endpoint, fillAgencyIds(agency, sample)));
          }
          expect(responses).toContainEqual(
            expect.objectContaining({ status: expect.toBeOneOf([200, 409]) }),
          );
        }
      });
    }
  },
);

test('only sign-in, status and calendar feed routes are public', () => {
  const publicKeys = endpoints.filter(({ access }) => access === 'public').map(({ key }) => key);
  const unexpectedKeys = publicKeys.filter(
    (key) => !/ \/(auth\/|feeds\/|health$|ready$|config$)/.test(key),
  );
  expect(unexpectedKeys).toEqual([]);
});

test('payroll, report, invite and audit routes require a manager', () => {
  const managerPath = / \/(pay-periods|adjustments|reports|invites|audit|staff-import|premiums)/;
  const permissions = endpoints
    .filter(({ key }) => managerPath.test(key))
    .map(({ access }) => access);
  expect(new Set(permissions)).toEqual(new Set(['manage']));
});

test("no read route returns a worker's home coordinates to a manager", async () => {
  const agency = await createPopulatedAgency(env, 'Homemark');
  for (const endpoint of endpoints.filter(({ key }) => key.startsWith('GET'))) {
    const response = await callEndpoint(
      agency.manager,
      endpoint,
      fillAgencyIds(agency, endpoint.samples[0]),
    );
    expect(getResponseText(response), endpoint.key).not.toContain(String(WORKER_HOME.homeLat));
  }
});
