import { useState, type ReactNode } from 'react';
import { ReadView, Select } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { AdjustmentSheet } from './AdjustmentSheet';
import { CrewField, useCrewSelection } from './CrewField';
import { usePeriodName } from './usePeriodName';

/** The select value for the proposed pay period, which is created on save. */
const PROPOSED_PERIOD = 'proposed';

interface CrewBonusSheetProps {
  eventId: string;
  onClose(): void;
}

/** Adds a bonus or voucher for everyone who worked an event or is still booked for it. */
export function CrewBonusSheet({ eventId, onClose }: CrewBonusSheetProps): ReactNode {
  const t = useText();
  const getPeriodName = usePeriodName();
  const send = useSend();
  const crew = useCrewSelection(eventId);
  const periodsRead = useRead('GET /pay-periods');
  const [selectedPeriodId, setSelectedPeriodId] = useState<string>();

  const { eventName, endDate = '' } = crew.read.data ?? {};
  const { periods = [], proposed } = periodsRead.data ?? {};
  const openPeriods = periods.filter(({ status }) => status === 'open').reverse();
  const targetPeriodId =
    selectedPeriodId ?? openPeriods.find(({ to }) => to >= endDate)?.id ?? PROPOSED_PERIOD;

  async function resolvePeriodId(): Promise<string> {
    if (targetPeriodId !== PROPOSED_PERIOD || !proposed) return targetPeriodId;
    const { id } = await send('POST /pay-periods', { body: proposed });
    setSelectedPeriodId(id);
    return id;
  }

  return (
    <AdjustmentSheet
      title={t('payroll.adjustments.forCrew')}
      subtitle={eventName}
      memberIds={proposed ? crew.memberIds : []}
      resolvePeriodId={resolvePeriodId}
      onClose={onClose}
    >
      <CrewField {...crew} />
      <ReadView read={periodsRead}>
        {(overview) => (
          <Select
            label={t('payroll.periods.period')}
            icon="calendar"
            options={[
              ...openPeriods.map((period) => ({
                value: period.id,
                label: getPeriodName(period),
              })),
              {
                value: PROPOSED_PERIOD,
                label: getPeriodName(overview.proposed),
                hint: t('payroll.periods.new'),
              },
            ]}
            value={targetPeriodId}
            onChange={setSelectedPeriodId}
          />
        )}
      </ReadView>
    </AdjustmentSheet>
  );
}
