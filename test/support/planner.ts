import { buildHome } from './staffing';

/**
 * Creates two simultaneous one-slot shifts. Ada ranks first for both and is the only sommelier,
 * so shift by shift fills one slot, and the best plan fills two.
 */
export async function createSommelierFixture(env, agencyValues) {
  const agency = await env.createAgency(agencyValues);
  const ada = await agency.createWorker({ name: 'Ada', skills: ['Wine'], ...buildHome(1) });
  const ben = await agency.createWorker({ name: 'Ben', ...buildHome(2) });
  const event = await agency.createEvent();
  const waiterShift = await agency.createShift({ eventId: event.id });
  const sommelierShift = await agency.createShift({
    eventId: event.id,
    jobTitleId: (await agency.createJobTitle({ name: 'Sommelier', hourlyRate: '20.00' })).id,
    start: '19:00',
    requiredSkills: ['Wine'],
  });
  return { agency, manager: agency.manager, event, waiterShift, sommelierShift, ada, ben };
}
