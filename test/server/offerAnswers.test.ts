import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  confirmShift,
  createStaffingFixture,
  declineShift,
  getAssignmentStates,
  getShiftDetail,
  listNoticeKinds,
  withdrawFromShift,
} from '../support/staffing';

const env = await setUpTestEnv();

async function createOffered(shiftValues) {
  const fixture = await createStaffingFixture(env, shiftValues);
  await fixture.agency.createOffer(fixture.shift, fixture.ada);
  return fixture;
}

async function createBooked() {
  const fixture = await createOffered();
  await acceptShift(fixture.ada, fixture.shift);
  return fixture;
}

describe('an offer', () => {
  test('is listed with its estimated pay', async () => {
    const { ada } = await createOffered({ unpaidBreakMin: 30 });
    const { offers } = await ada.call('GET /offers');
    expect(offers).toMatchObject([{ pay: { total: '63.00' }, dates: ['2027-05-07'] }]);
  });

  test('fills the shift and notifies organisers when accepted', async () => {
    const { manager, shift } = await createBooked();
    expect((await getShiftDetail(manager, shift)).shift).toMatchObject({ accepted: 1, offered: 0 });
    expect(await listNoticeKinds(env, manager)).toEqual(['shift_filled']);
  });

  test('can be accepted twice with the effect of once', async () => {
    const { manager, shift, ada } = await createBooked();
    expect(await acceptShift(ada, shift)).toEqual({ booked: 1, missedDates: [] });
    expect(await listNoticeKinds(env, manager)).toEqual(['shift_filled']);
  });

  test('cannot be accepted after it was declined', async () => {
    const { shift, ada } = await createOffered();
    await declineShift(ada, shift);
    await expect(acceptShift(ada, shift)).rejects.toMatchObject({ key: 'offer_gone' });
  });

  test('notifies organisers of a decline if it was sent manually', async () => {
    const { manager, shift, ada } = await createOffered();
    await declineShift(ada, shift);
    expect(await listNoticeKinds(env, manager)).toEqual(['declined']);
  });

  test('hides the briefing once declined', async () => {
    const { shift, ada } = await createOffered();
    expect((await getShiftDetail(ada, shift)).briefing).not.toBeNull();
    await declineShift(ada, shift);
    expect((await getShiftDetail(ada, shift)).briefing).toBeNull();
  });

  test('answers 404 to a worker who was not offered the shift', async () => {
    const { shift, ben } = await createOffered();
    await expect(acceptShift(ben, shift)).rejects.toMatchObject({ key: 'not_found' });
  });

  test('for 8 May 01:00–07:00 is refused after accepting 7 May 20:00–02:00', async () => {
    const { agency, shift, ada } = await createOffered({ start: '20:00', end: '02:00' });
    const second = await agency.createShift({ date: '2027-05-08', start: '01:00', end: '07:00' });
    await agency.createOffer(second, ada);
    await acceptShift(ada, shift);
    await expect(acceptShift(ada, second)).rejects.toMatchObject({ key: 'offer_overlaps' });
    expect((await ada.call('GET /offers')).offers).toEqual([]);
  });

  test('can be accepted for a shift that starts when a booked one ends', async () => {
    const { agency, shift, ada } = await createOffered({ start: '15:00', end: '21:00' });
    await agency.createBooking(await agency.createShift({ start: '10:00', end: '15:00' }), ada);
    await acceptShift(ada, shift);
    expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'accepted' });
  });
});

describe('a withdrawal', () => {
  test('shows its reason to organisers', async () => {
    const { manager, shift, ada } = await createBooked();
    await withdrawFromShift(ada, shift, { reason: 'Exam moved' });
    const { crew } = await getShiftDetail(manager, shift);
    expect(crew).toMatchObject([{ cause: 'withdrew', withdrawalReason: 'Exam moved' }]);
    expect(await listNoticeKinds(env, manager)).toContain('withdrawal');
  });

  test('is refused once the shift has started', async () => {
    const { shift, ada } = await createBooked();
    env.clock.set(shift.startsAt);
    await expect(withdrawFromShift(ada, shift)).rejects.toMatchObject({
      key: 'too_late_to_withdraw',
    });
  });
});

describe('the day-before reminder', () => {
  test('is sent once, 24 hours before the start', async () => {
    const { ada } = await createBooked();
    await env.advanceClockTo('2027-05-06T15:59:59Z');
    expect(await listNoticeKinds(env, ada)).toEqual([]);
    await env.advanceClockTo('2027-05-06T16:00:00Z');
    await env.advanceClockTo('2027-05-06T17:00:00Z');
    expect(await listNoticeKinds(env, ada)).toEqual(['reminder']);
  });

  test('shows as confirmed to organisers after the worker confirms', async () => {
    const { manager, shift, ada } = await createBooked();
    await env.advanceClockTo('2027-05-06T16:00:00Z');
    expect((await getShiftDetail(manager, shift)).crew).toMatchObject([{ confirmed: false }]);
    await confirmShift(ada, shift);
    expect((await getShiftDetail(manager, shift)).crew).toMatchObject([{ confirmed: true }]);
  });
});
