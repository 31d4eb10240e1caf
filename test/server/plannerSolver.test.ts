import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sumOf } from '@salver/core/collections';
import { HOUR, MINUTE } from '@salver/core/rules/time';
import { buildProblem } from '@salver/server/features/planner/buildProblem';
import { solvePlan } from '@salver/server/features/planner/solver/solvePlan';
import fc from 'fast-check';
import loadHighs from 'highs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { generateBusyWeek } from '../../bench/generator/busyWeek';
import { replay } from '../replay/plan';

const highs = await loadHighs();
const solve = (problem) => solvePlan(highs, problem, Date.now() + MINUTE);

/** Shifts over three days, of which the last is in another week. */
function anyProblem({ workerCount, maxShiftCount, maxSlotCount }) {
  const anyWorker = fc.nat(workerCount - 1);
  const anyByWorker = (value) =>
    fc.uniqueArray(fc.tuple(anyWorker, value), {
      selector: ([worker]) => worker,
      maxLength: workerCount,
      size: 'max',
    });
  const anyShift = fc
    .record({
      startHour: fc.nat(56),
      hours: fc.integer({ min: 2, max: 16 }),
      slotCount: fc.integer({ min: 1, max: maxSlotCount }),
      candidates: anyByWorker(fc.nat(1000).map((tenths) => tenths / 10)),
    })
    .map(({ startHour, hours, slotCount, candidates }) => ({
      start: startHour * HOUR,
      end: (startHour + hours) * HOUR,
      date: `day ${Math.floor(startHour / 24)}`,
      weekIndex: Math.floor(startHour / 48),
      slotCount,
      workers: Int32Array.from(candidates, ([worker]) => worker),
      scores: Float64Array.from(candidates, ([, score]) => score),
    }));
  const anyCaps = fc
    .oneof(fc.constant([]), anyByWorker(fc.nat(30)))
    .map((entries) => new Map(entries));
  return fc.record({
    workerCount: fc.constant(workerCount),
    shifts: fc.array(anyShift, { maxLength: maxShiftCount, size: 'max' }),
    minRestHours: fc.constantFrom(null, 11),
    remainingHours: fc.tuple(anyCaps, anyCaps),
  });
}
const anySmallProblem = anyProblem({ workerCount: 3, maxShiftCount: 7, maxSlotCount: 2 });
const anyMediumProblem = anyProblem({ workerCount: 12, maxShiftCount: 20, maxSlotCount: 5 });

/** States the rules independently of the solver: whether `worker` can add `shift` to `schedule`. */
function canAddShift({ minRestHours, remainingHours }, worker, schedule, shift) {
  const hasConflict = schedule.some((other) => {
    const gapHours = Math.max(other.start - shift.end, shift.start - other.end) / HOUR;
    return gapHours < (other.date === shift.date ? 0 : (minRestHours ?? 0));
  });
  const sameWeek = [...schedule, shift].filter(({ weekIndex }) => weekIndex === shift.weekIndex);
  const weekHours = sumOf(sameWeek, ({ start, end }) => (end - start) / HOUR);
  return !hasConflict && weekHours <= (remainingHours[shift.weekIndex].get(worker) ?? Infinity);
}

const createSchedules = ({ workerCount }) => Array.from({ length: workerCount }, () => []);
const listCandidates = (shift) =>
  [...shift.workers].map((worker, index) => ({ shift, worker, score: shift.scores[index] }));

function expectValidPlan(problem, solution) {
  const schedules = createSchedules(problem);
  for (const [shiftIndex, { workers }] of solution.shifts.entries()) {
    const shift = problem.shifts[shiftIndex];
    expect(workers.length).toBeLessThanOrEqual(shift.slotCount);
    for (const worker of workers) {
      expect(shift.workers.includes(worker)).toBe(true);
      expect(canAddShift(problem, worker, schedules[worker], shift)).toBe(true);
      schedules[worker].push(shift);
    }
  }
  expect(schedules.flat()).toHaveLength(solution.filledCount);
}

function solveByBruteForce(problem) {
  const candidates = problem.shifts.flatMap(listCandidates);
  const schedules = createSchedules(problem);
  let best = { filledCount: 0, totalScore: 0 };

  function searchFrom(startIndex, filledCount, totalScore) {
    if (
      filledCount > best.filledCount ||
      (filledCount === best.filledCount && totalScore > best.totalScore)
    ) {
      best = { filledCount, totalScore };
    }
    for (let index = startIndex; index < candidates.length; index++) {
      const { shift, worker, score } = candidates[index];
      const isFull =
        schedules.filter((schedule) => schedule.includes(shift)).length === shift.slotCount;
      if (isFull || !canAddShift(problem, worker, schedules[worker], shift)) continue;
      schedules[worker].push(shift);
      searchFrom(index + 1, filledCount + 1, totalScore + score);
      schedules[worker].pop();
    }
  }
  searchFrom(0, 0, 0);
  return best;
}

function countShiftByShift(problem) {
  const schedules = createSchedules(problem);
  for (const shift of problem.shifts.toSorted((a, b) => a.start - b.start)) {
    const selected = listCandidates(shift)
      .filter(({ worker }) => canAddShift(problem, worker, schedules[worker], shift))
      .sort((a, b) => b.score - a.score || a.worker - b.worker)
      .slice(0, shift.slotCount);
    for (const { worker } of selected) schedules[worker].push(shift);
  }
  return schedules.flat().length;
}

test('every plan obeys eligibility, headcounts, overlaps, rest and weekly caps', () => {
  fc.assert(
    fc.property(anyMediumProblem, (problem) => expectValidPlan(problem, solve(problem))),
    { numRuns: 60 },
  );
});

test('a small plan has the slots, score and bound of brute force', () => {
  fc.assert(
    fc.property(anySmallProblem, (problem) => {
      const { filledCount, totalScore } = solveByBruteForce(problem);
      expect(solve(problem)).toMatchObject({
        filledCount,
        bound: filledCount,
        totalScore: expect.closeTo(totalScore),
      });
    }),
    { numRuns: 300 },
  );
});

test('a plan never fills fewer slots than shift by shift', () => {
  fc.assert(
    fc.property(anyMediumProblem, (problem) => {
      const { filledCount, baselineCount } = solve(problem);
      expect(baselineCount).toBe(countShiftByShift(problem));
      expect(filledCount).toBeGreaterThanOrEqual(baselineCount);
    }),
    { numRuns: 40 },
  );
});

describe('a generated week with more slots than workers', () => {
  const problem = buildProblem(
    generateBusyWeek({ seed: 1, workerCount: 200, shiftCount: 60, load: 1.15 }),
  );

  test('is solved to its bound', () => {
    const solution = solve(problem);
    expectValidPlan(problem, solution);
    expect(solution.filledCount).toBe(solution.bound);
    expect(solution.totalScore / solution.scoreBound).toBeCloseTo(1, 3);
  });

  test('beats shift by shift even when the deadline has already passed', () => {
    const solution = solvePlan(highs, problem, Date.now());
    expectValidPlan(problem, solution);
    expect(solution.filledCount).toBeGreaterThan(countShiftByShift(problem));
    expect(solution.bound).toBeGreaterThanOrEqual(solve(problem).filledCount);
  });
});

describe('replay', () => {
  async function replayShifts(shifts) {
    const directory = await mkdtemp(join(tmpdir(), 'salver-replay-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'plan.json'), JSON.stringify({ shifts }));
    return replay(join(directory, 'plan.json'));
  }

  test('gives the only candidate of a shift to that shift', async () => {
    const result = await replayShifts([
      {
        start: 1080,
        end: 1380,
        headcount: 1,
        candidates: [
          [0, 90],
          [1, 60],
        ],
      },
      { start: 1140, end: 1380, headcount: 1, candidates: [[0, 70]] },
    ]);
    expect(result).toEqual({
      assignments: [
        [0, 1],
        [1, 0],
      ],
      bound: 2,
    });
  });

  test('rejects a shift that ends before it starts', async () => {
    const result = replayShifts([{ start: 60, end: 0, headcount: 1, candidates: [] }]);
    await expect(result).rejects.toThrow('end must be greater than start');
  });
});
