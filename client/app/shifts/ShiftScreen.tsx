import type { ReactNode } from 'react';
import { ShiftView, useShiftDetail } from '@/components/shifts/ShiftDetail';
import { Screen, useLayout } from '@/components/ui';
import { useParams } from '@/hooks/useParams';

/** The content of the Calendar's side pane. It is exported here so that both load as one chunk. */
export function ShiftPane({ shiftId }: { shiftId: string }): ReactNode {
  return <ShiftView shiftId={shiftId} read={useShiftDetail(shiftId)} />;
}

export default function ShiftScreen(): ReactNode {
  const { shiftId } = useParams('Shift');
  const read = useShiftDetail(shiftId);
  const twoColumns = useLayout() !== 'phone';
  // A phone's header is too narrow for these, so there the summary card shows them instead.
  const headerShift = twoColumns ? read.data?.shift : undefined;
  return (
    <Screen title={headerShift?.jobTitle} subtitle={headerShift?.eventName} read={read}>
      <ShiftView shiftId={shiftId} read={read} twoColumns={twoColumns} />
    </Screen>
  );
}
