import { useState, type ReactNode } from 'react';
import { Banner, MultiSelect, ReadView, Select } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { AdjustmentSheet } from './AdjustmentSheet';

/** The select value for the proposed pay period, which is created on save. */
const PROPOSED_PERIOD = 'proposed';

interface CrewBonusSheetProps {
  eventId: string;
  /** Defaults to the earliest open period that ends on or after the event's last day. */
  periodId?: string;
  onClose(): void;
}

/** Adds a bonus or voucher for everyone who worked an event or is still booked for it. */
export function CrewBonusSheet({ eventId, periodId, onClose }: CrewBonusSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const crewRead = useRead('GET /events/:eventId/paid-crew', { params: { eventId } });
  const periodsRead = useRead('GET /pay-periods');
  const [selectedMemberIds, setSelectedMemberIds] = useState<string[]>();
  const [selectedPeriodId, setSelectedPeriodId] = useState(periodId);

  const { eventName, endDate = '', crew = [] } = crewRead.data ?? {};
  const { periods = [], proposed } = periodsRead.data ?? {};
  const memberIds = selectedMemberIds ?? crew.map(({ id }) => id);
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
      memberIds={proposed ? memberIds : []}
      resolvePeriodId={resolvePeriodId}
      onClose={onClose}
    >
      <ReadView read={crewRead}>
        {() =>
          crew.length === 0 ? (
            <Banner tone="amber" message={t('payroll.adjustments.noCrew')} />
          ) : (
            <MultiSelect
              label={t('payroll.adjustments.people')}
              icon="users"
              options={crew.map(({ id, name }) => ({ value: id, label: name }))}
              value={memberIds}
              onChange={setSelectedMemberIds}
            />
          )
        }
      </ReadView>
      <ReadView read={periodsRead}>
        {(overview) => (
          <Select
            label={t('payroll.periods.period')}
            icon="calendar"
            options={[
              ...openPeriods.map((period) => ({
                value: period.id,
                label: format.dateRange(period),
              })),
              {
                value: PROPOSED_PERIOD,
                label: format.dateRange(overview.proposed),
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
