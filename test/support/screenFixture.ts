import { createPopulatedAgency } from './populatedAgency';

/** Creates the viewers and the path parameters that `SCREEN_CASES` need. */
export async function createScreenFixture(env) {
  const agency = await createPopulatedAgency(env, 'Aurora');
  const { manager, coordinator, worker, ids } = agency;
  const { code } = await manager.call('POST /invites', { body: { role: 'worker' } });
  await agency.createOffer(await agency.createShift(), worker);
  return {
    viewers: {
      manager,
      coordinator,
      worker,
      signedOut: null,
      newAccount: await env.createAccount('Nina Costa'),
      newWorker: await agency.createWorker({ onboardedAt: null }),
    },
    params: {
      code,
      eventId: ids.event,
      clientId: ids.client,
      shiftId: ids.shift,
      conversationId: ids.conversation,
      memberId: ids.member,
      periodId: ids.payPeriod,
      payslipId: ids.payslip,
    },
  };
}
