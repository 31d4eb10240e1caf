import { found, invalidField } from '@salver/core/api/refusal';
import type { AdjustmentType } from '@salver/core/api/routes/payroll';
import { violates } from '../../platform/database/errors';
import type { AgencyScope } from '../../platform/scope';
import { payableAmount } from './adjustments';

export async function listAdjustmentTypes({ db }: AgencyScope): Promise<AdjustmentType[]> {
  const types = await db.selectFrom('adjustmentTypes').selectAll().execute();
  return types.sort((a, b) => a.label.localeCompare(b.label));
}

/** Changes the type with this id, or without one creates it. */
export async function saveAdjustmentType(
  scope: AgencyScope,
  type: Omit<AdjustmentType, 'id'>,
  id?: string,
): Promise<{ id: string }> {
  const values = { ...type, amount: type.amount && payableAmount(scope, type.amount) };
  const write = id
    ? scope.db.updateTable('adjustmentTypes').set(values).where('id', '=', id).returning('id')
    : scope.db.insertInto('adjustmentTypes').values(values).returning('id');
  try {
    return found(await write.executeTakeFirst());
  } catch (error) {
    throw violates(error, 'adjustment_types_label') ? invalidField('label', 'name_taken') : error;
  }
}

export async function deleteAdjustmentType({ db }: AgencyScope, id: string): Promise<void> {
  found(
    await db.deleteFrom('adjustmentTypes').where('id', '=', id).returning('id').executeTakeFirst(),
  );
}
