import { readFile } from 'node:fs/promises';
import { unique } from '@salver/core/collections';
import { PLAN_TIME_LIMITS } from '@salver/core/rules/planning';
import { MINUTE, SECOND } from '@salver/core/rules/time';
import { runPlanner } from '@salver/server/features/planner/runPlanner';
import { z } from 'zod';

const shiftSchema = z
  .object({
    start: z.number(),
    end: z.number(),
    headcount: z.int().min(0),
    candidates: z.array(z.tuple([z.union([z.number(), z.string()]), z.number().min(0)])),
  })
  .refine(({ start, end }) => start < end, 'end must be greater than start');
const fileSchema = z.object({ shifts: z.array(shiftSchema) });

function toProblem(shifts, workerIds) {
  const workerIndexes = new Map(workerIds.map((id, index) => [id, index]));
  return {
    workerCount: workerIds.length,
    minRestHours: null,
    remainingHours: [],
    shifts: shifts.map(({ start, end, headcount, candidates }) => {
      const scoresById = new Map(candidates);
      return {
        start: start * MINUTE,
        end: end * MINUTE,
        date: '',
        weekIndex: 0,
        slotCount: headcount,
        workers: Int32Array.from(scoresById.keys(), (id) => workerIndexes.get(id)),
        scores: Float64Array.from(scoresById.values()),
      };
    }),
  };
}

/** Runs the server's planner, with its default time limit, on the scored candidates in `file`. */
export async function replay(file) {
  const { data, error } = fileSchema.safeParse(JSON.parse(await readFile(file, 'utf8')));
  if (error) throw new Error(z.prettifyError(error));

  const workerIds = unique(data.shifts.flatMap(({ candidates }) => candidates.map(([id]) => id)));
  const problem = toProblem(data.shifts, workerIds);
  const { shifts, bound } = await runPlanner(
    { problem },
    { timeLimitMs: PLAN_TIME_LIMITS.standard * SECOND },
  );
  return {
    assignments: shifts.flatMap(({ workers }, shiftIndex) =>
      workers.map((workerIndex) => [shiftIndex, workerIds[workerIndex]]),
    ),
    bound,
  };
}
