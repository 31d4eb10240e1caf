import type { ShiftDetail as ShiftDetailData } from '@salver/core/api/routes/offers';
import type { ReactNode } from 'react';
import { ReadView } from '@/components/ui';
import { useRead, type Read } from '@/hooks/useRead';
import { OrganiserShift } from './OrganiserShift';
import { WorkerShift } from './WorkerShift';

interface ShiftViewProps {
  shiftId: string;
  read: Read<ShiftDetailData>;
  twoColumns?: boolean;
}

export const useShiftDetail = (shiftId: string): Read<ShiftDetailData> =>
  useRead('GET /shifts/:shiftId', { params: { shiftId } });

export function ShiftView({ shiftId, read, twoColumns }: ShiftViewProps): ReactNode {
  return (
    <ReadView key={shiftId} read={read}>
      {(detail) =>
        detail.workerView ? (
          <WorkerShift {...detail} workerView={detail.workerView} twoColumns={twoColumns} />
        ) : (
          <OrganiserShift {...detail} twoColumns={twoColumns} />
        )
      }
    </ReadView>
  );
}
