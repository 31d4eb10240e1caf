import { groupBy } from '@salver/core/collections';
import type { Highs, Model, SparseMatrix } from 'highs';
import { BlockPlan } from './BlockPlan';
import { getShift, hasConflict, NO_INDEX, type Block } from './blocks';

/** The non-zero entries of one row or column. */
interface SparseVector {
  indices: number[];
  values: number[];
}

function packVectors(vectors: SparseVector[]): Pick<SparseMatrix, 'starts' | 'indices' | 'values'> {
  const starts = new Int32Array(vectors.length + 1);
  for (const [index, vector] of vectors.entries()) {
    starts[index + 1] = starts[index]! + vector.indices.length;
  }
  const indices = new Int32Array(starts[vectors.length]!);
  const values = new Float64Array(indices.length);
  for (const [index, vector] of vectors.entries()) {
    indices.set(vector.indices, starts[index]);
    values.set(vector.values, starts[index]);
  }
  return { starts, indices, values };
}

/**
 * Covers every conflicting pair of one worker's `candidates` with sets whose members all conflict.
 * `candidates` must be ascending, which makes the sets maximal when only overlaps conflict.
 */
function listCliques(block: Block, candidates: number[]): number[][] {
  const cliques: number[][] = [];
  for (const [index, first] of candidates.entries()) {
    const neighbours = candidates
      .slice(index + 1)
      .filter((other) => hasConflict(block, first, other));
    const ownCliques = cliques.filter((clique) => clique.includes(first));
    for (const second of neighbours) {
      if (ownCliques.some((clique) => clique.includes(second))) continue;
      const clique = [first, second];
      for (const other of neighbours) {
        if (other !== second && clique.every((member) => hasConflict(block, member, other))) {
          clique.push(other);
        }
      }
      cliques.push(clique);
      ownCliques.push(clique);
    }
  }
  return cliques;
}

/**
 * The HiGHS model of a block, restricted to the candidates added so far.
 * Columns: the number of empty slots of each shift, then one per candidate.
 * Rows: one per resource, then one per worker and set of mutually conflicting shifts.
 * The objective equals `BlockPlan.objective`.
 */
export class BlockModel {
  readonly block: Block;
  readonly solver: Model;
  /** The column index of each added candidate. */
  readonly columns = new Map<number, number>();
  private readonly workerCandidates = new Map<number, number[]>();
  private readonly highs: Highs;
  private readonly basePrices: number[];

  /**
   * `basePrices`, by shift, are subtracted from the costs and added to the objective offset. That
   * leaves the optimum unchanged and starts the dual simplex method at those prices.
   */
  constructor(
    highs: Highs,
    solver: Model,
    block: Block,
    basePrices: number[] = block.shifts.map(() => block.slotValue),
  ) {
    this.highs = highs;
    this.block = block;
    this.solver = solver;
    this.basePrices = basePrices;
    const size = { numCols: block.shifts.length, numRows: block.capacities.length };
    const emptySlotColumns = block.shifts.map((_, row) => ({ indices: [row], values: [1] }));
    solver.options.set({ output_flag: false });
    solver.passModel({
      ...size,
      sense: highs.constants.objectiveSense.maximize,
      offset: basePrices.reduce((sum, price, row) => sum + price * block.capacities[row]!, 0),
      colCost: basePrices.map((price) => -price),
      colLower: new Float64Array(size.numCols),
      colUpper: block.capacities.slice(0, size.numCols),
      rowLower: block.capacities.map((capacity, row) =>
        row < size.numCols ? capacity : -Infinity,
      ),
      rowUpper: block.capacities,
      matrix: { ...size, format: 'csc', ...packVectors(emptySlotColumns) },
    });
  }

  /** `candidates` must not contain one that was added before. */
  addCandidates(candidates: number[]): void {
    this.addColumns(candidates);
    this.addConflictRows(candidates);
  }

  /** The added candidates that have the same worker as `candidate`. */
  listWorkerCandidates(candidate: number): number[] {
    return this.workerCandidates.get(this.block.candidateWorker[candidate]!) ?? [];
  }

  limitFilledSlots(maxFilledCount: number): void {
    const { shifts, slotCount } = this.block;
    this.solver.addRow(slotCount - maxFilledCount, Infinity, {
      indices: [...shifts.keys()],
      values: shifts.map(() => 1),
    });
  }

  requireIntegers(): void {
    const { numCols } = this.solver.getDimensions();
    this.solver.changeColsIntegrality(
      { kind: 'range', from: 0, to: numCols - 1 },
      new Int32Array(numCols).fill(this.highs.constants.variableType.integer),
    );
  }

  /** Every assignment of `plan` must have been added as a candidate. */
  setInitialPlan(plan: BlockPlan): void {
    const { shifts, capacities, candidateShift } = this.block;
    const colValue = new Float64Array(shifts.length + this.columns.size);
    colValue.set(capacities.slice(0, shifts.length));
    for (const candidate of plan.listAssignments()) {
      colValue[this.columns.get(candidate)!] = 1;
      colValue[candidateShift[candidate]!]! -= 1;
    }
    this.solver.setSolution({ colValue });
  }

  /** The dual price of each resource in the last LP solution. */
  getPrices(): Float64Array {
    return this.solver
      .getSolution()
      .rowDual.slice(0, this.block.capacities.length)
      .map((dual, row) => Math.max(0, dual + (this.basePrices[row] ?? 0)));
  }

  /** Rounds `columnValues` to a plan that obeys every rule. */
  roundToPlan(columnValues: Float64Array = this.solver.getSolution().colValue): BlockPlan {
    const plan = new BlockPlan(this.block);
    for (const [candidate, column] of this.columns) {
      if (columnValues[column]! > 0.5) plan.tryAssign(candidate);
    }
    return plan;
  }

  private addColumns(candidates: number[]): void {
    const { block, solver, columns, basePrices } = this;
    const { candidateShift, candidateScore, candidateCap } = block;
    for (const candidate of candidates) columns.set(candidate, block.shifts.length + columns.size);
    const vectors = candidates.map((candidate) => {
      const shiftRow = candidateShift[candidate]!;
      const capRow = candidateCap[candidate]!;
      if (capRow === NO_INDEX) return { indices: [shiftRow], values: [1] };
      return { indices: [shiftRow, capRow], values: [1, getShift(block, candidate).hours] };
    });
    const size = { numCols: candidates.length, numRows: solver.getDimensions().numRows };
    solver.addCols({
      cost: Float64Array.from(
        candidates,
        (candidate) =>
          block.slotValue - basePrices[candidateShift[candidate]!]! + candidateScore[candidate]!,
      ),
      lower: new Float64Array(size.numCols),
      upper: new Float64Array(size.numCols).fill(1),
      matrix: { ...size, format: 'csc', ...packVectors(vectors) },
    });
  }

  private addConflictRows(candidates: number[]): void {
    const { block, solver, columns, workerCandidates } = this;
    const rows: SparseVector[] = [];
    for (const [worker, added] of groupBy(
      candidates,
      (candidate) => block.candidateWorker[candidate]!,
    )) {
      const all = [...(workerCandidates.get(worker) ?? []), ...added].sort((a, b) => a - b);
      workerCandidates.set(worker, all);
      for (const clique of listCliques(block, all)) {
        if (!clique.some((candidate) => added.includes(candidate))) continue;
        rows.push({
          indices: clique.map((candidate) => columns.get(candidate)!),
          values: clique.map(() => 1),
        });
      }
    }
    const size = { numCols: solver.getDimensions().numCols, numRows: rows.length };
    solver.addRows({
      lower: new Float64Array(size.numRows).fill(-Infinity),
      upper: new Float64Array(size.numRows).fill(1),
      matrix: { ...size, format: 'csr', ...packVectors(rows) },
    });
  }
}
