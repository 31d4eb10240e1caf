import type { CrewMember, ShiftDetail } from '@salver/core/api/routes/offers';
import {
  getStaffingBlocker,
  allowsBooking,
  openSlots,
  unbookedSlots,
} from '@salver/core/rules/offers';
import { useState, type ReactNode } from 'react';
import { Banner, Button, ButtonBar, Stack, StatStrip } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { AddWorkerSheet } from './AddWorkerSheet';
import { AutoFillCard } from './AutoFillCard';

interface StaffingPanelProps {
  shift: ShiftDetail['shift'];
  crew: CrewMember[];
}

/** The slot counts of a shift, and the actions that fill its slots. */
export function StaffingPanel({ shift, crew }: StaffingPanelProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const blocker = getStaffingBlocker(shift, useNow());
  const [adding, setAdding] = useState(false);
  const openSlotCount = openSlots(shift);
  const hasUnbookedSlots = unbookedSlots(shift) > 0;
  const noEmailCount = crew.filter(
    (person) => person.state === 'offered' && !person.hasEmail,
  ).length;

  if (!allowsBooking(blocker)) {
    return <Banner tone={shift.cancelled ? 'red' : 'blue'} message={t(`refusals.${blocker}`)} />;
  }
  return (
    <Stack>
      <StatStrip
        stats={[
          {
            label: t('shifts.group.booked'),
            value: `${shift.accepted}/${shift.headcount}`,
            tone: hasUnbookedSlots ? 'blue' : 'green',
          },
          {
            label: t('shifts.group.offered'),
            value: shift.offered,
            tone: shift.offered > 0 ? 'violet' : 'muted',
          },
          {
            label: t('shifts.openSlots'),
            value: openSlotCount,
            tone: openSlotCount > 0 ? 'red' : 'muted',
          },
        ]}
      />
      {hasUnbookedSlots && (
        <ButtonBar>
          {!blocker && openSlotCount > 0 && (
            <Button
              label={t('shifts.autoAssign')}
              icon="zap"
              onPress={() => navigate('AutoAssign', { shiftId: shift.id })}
            />
          )}
          <Button
            label={t('shifts.addWorker')}
            icon="user-plus"
            variant="secondary"
            onPress={() => setAdding(true)}
          />
        </ButtonBar>
      )}
      {!blocker && (hasUnbookedSlots || shift.openToAll || shift.autoAssigned) && (
        <AutoFillCard shift={shift} />
      )}
      {noEmailCount > 0 && (
        <Banner
          tone="amber"
          icon="bell-off"
          message={t('shifts.offersWithoutEmail', { count: noEmailCount })}
        />
      )}
      {adding && <AddWorkerSheet shift={shift} onClose={() => setAdding(false)} />}
    </Stack>
  );
}
