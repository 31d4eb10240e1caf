import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { listCandidates } from '../support/staffing';

const env = await setUpTestEnv();

/** An agency with one eligible worker, whose profile a first ranking has cached. */
async function createCachedRanking() {
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  const shift = await agency.createShift();
  const getRanking = async () => (await listCandidates(agency.manager, shift)).candidates;
  expect(await getRanking()).toHaveLength(1);
  return { agency, worker, getRanking };
}

test('a ranking reflects a profile that was changed outside this server process', async () => {
  const { worker, getRanking } = await createCachedRanking();
  await env.db.updateTable('members').set({ name: 'Zoe' }).where('id', '=', worker.id).execute();
  expect(await getRanking()).toMatchObject([{ name: 'Zoe' }]);
});

test('a ranking includes a worker who joined after the previous one', async () => {
  const { agency, getRanking } = await createCachedRanking();
  await agency.createWorker();
  expect(await getRanking()).toHaveLength(2);
});

test('repeated rankings count a booking once', async () => {
  const { agency, worker, getRanking } = await createCachedRanking();
  await agency.createBooking(await agency.createShift({ date: '2027-05-05' }), worker);
  await getRanking();
  expect(await getRanking()).toMatchObject([{ weekHours: 5 }]);
});
