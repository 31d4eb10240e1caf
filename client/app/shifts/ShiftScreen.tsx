import type { ReactNode } from 'react';
import { ShiftView, useShiftDetail } from '@/components/shifts/ShiftDetail';
import { Screen, useLayout } from '@/components/ui';
import { useParams } from '@/hooks/useParams';

export default function ShiftScreen(): ReactNode {
  const { shiftId } = useParams('Shift');
  const read = useShiftDetail(shiftId);
  const twoColumns = useLayout() !== 'phone';
  return (
    <Screen read={read}>
      <ShiftView shiftId={shiftId} read={read} twoColumns={twoColumns} />
    </Screen>
  );
}
