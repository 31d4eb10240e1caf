import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { buildCandidate, SHIFT } from './support/staffingReplies';

const DATES = { from: '2027-05-03', to: '2027-05-09' };
const RUNNING_PLAN = {
  id: 'plan-1',
  status: 'running',
  progress: 0.5,
  eventId: null,
  dates: DATES,
  slotCount: 2,
  filledCount: 1,
  review: null,
};
const SHIFT_SUMMARY = {
  shift: SHIFT,
  slotCount: 2,
  plannedCount: 1,
  eligibleCount: 1,
  names: ['Ada'],
  emptySlotCause: 'too_few_eligible',
  warningCount: 0,
};
const READY_PLAN = {
  ...RUNNING_PLAN,
  status: 'ready',
  review: {
    plannedCount: 1,
    bound: 1,
    baselineCount: 1,
    estimatedCost: '70.00',
    warnedWorkerCount: 0,
    shifts: [SHIFT_SUMMARY],
  },
};

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const renderPlan = (plan, replies) =>
  renderApp('Planner', {
    params: { planId: plan.id },
    replies: { 'GET /plans/:planId': plan, ...replies },
  });

test('a link with dates starts a plan and polls until its review is ready', async () => {
  const startPlan = jest.fn(() => ({ planId: RUNNING_PLAN.id }));
  const getPlan = jest
    .fn(() => READY_PLAN)
    .mockReturnValueOnce(RUNNING_PLAN)
    .mockReturnValueOnce(RUNNING_PLAN);
  await renderApp('Planner', {
    params: DATES,
    replies: { 'POST /plans': startPlan, 'GET /plans/:planId': getPlan },
  });
  expect(await screen.findByText('1 empty slot · Only 1 worker is eligible')).toBeOnTheScreen();
  expect(startPlan.mock.calls.map(([{ body }]) => body)).toEqual([{ dates: DATES }]);
});

test('cancelling a running plan deletes it and shows the setup', async () => {
  const deletePlan = jest.fn(() => ({}));
  await renderPlan(RUNNING_PLAN, { 'DELETE /plans/:planId': deletePlan });
  await pressButton('Cancel');
  expect(await screen.findByRole('button', { name: 'Staff these dates' })).toBeOnTheScreen();
  expect(deletePlan).toHaveBeenCalledTimes(1);
});

test('an organiser drops a planned worker', async () => {
  const changeShift = jest.fn(() => ({}));
  await renderPlan(READY_PLAN, {
    'GET /plans/:planId/shifts/:shiftId': {
      planned: [{ ...buildCandidate('Ada', 1), warning: null }],
      candidates: [],
      excluded: [],
      openSlots: 2,
      eligibleCount: 0,
      plannedElsewhereCount: 0,
      otherOfferCount: 0,
      hasMore: false,
    },
    'PATCH /plans/:planId/shifts/:shiftId': changeShift,
  });
  await pressButton(/Waiter/);
  await pressButton(/Fairness/);
  await pressButton('Drop from this shift');
  expect(changeShift.mock.calls[0][0].body).toEqual({ removeMemberId: 'member-Ada' });
});

test('the offers that were skipped are listed after sending', async () => {
  const skipped = [{ id: 'member-Ada', name: 'Ada', shiftId: SHIFT.id, cause: 'booked_elsewhere' }];
  await renderPlan(READY_PLAN, { 'POST /plans/:planId/offers': { offered: 0, skipped } });
  await pressButton('Send 1 offer');
  expect(await screen.findByText('Booked on another shift')).toBeOnTheScreen();
});

test('Search longer plans the same dates again with the extended time limit', async () => {
  const startPlan = jest.fn(() => ({ planId: READY_PLAN.id }));
  const timedOutPlan = { ...READY_PLAN, review: { ...READY_PLAN.review, bound: 2 } };
  await renderPlan(timedOutPlan, { 'POST /plans': startPlan });
  await pressButton('Search longer');
  expect(startPlan.mock.calls[0][0].body).toEqual({ dates: DATES, timeLimitSeconds: 120 });
});
