import type { PayPeriod } from '@salver/core/api/routes/payShapes';
import type { PersonRef } from '@salver/core/api/routes/shared';
import { LONGEST_LIST } from '@salver/core/rules/eventStatus';
import { useState, type ReactNode } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  MenuRow,
  ReadView,
  Row,
  Select,
  Sheet,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { ADJUSTMENT_ICONS, AdjustmentSheet } from './AdjustmentSheet';
import { CrewField, useCrewSelection } from './CrewField';
import { usePeriodName } from './usePeriodName';
import { useRemoveAdjustment } from './useRemoveAdjustment';
import { WorkerField } from './WorkerField';

interface PeriodAdjustmentsSheetProps {
  period: PayPeriod;
  onClose(): void;
}

export function PeriodAdjustmentsSheet({
  period,
  onClose,
}: PeriodAdjustmentsSheetProps): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const getPeriodName = usePeriodName();
  const removeAdjustment = useRemoveAdjustment();
  const periodId = period.id;
  const read = useRead('GET /pay-periods/:periodId/adjustments', { params: { periodId } });
  const [recipientKind, setRecipientKind] = useState<'member' | 'crew'>();
  const closeForm = (): void => setRecipientKind(undefined);
  const isOpen = period.status === 'open';

  const footer = isOpen && (
    <>
      <Button
        label={t('payroll.adjustments.addForCrew')}
        icon="users"
        variant="secondary"
        onPress={() => setRecipientKind('crew')}
      />
      <Button
        label={t('payroll.adjustments.addForMember')}
        icon="user"
        onPress={() => setRecipientKind('member')}
      />
    </>
  );

  return (
    <Sheet
      title={t('payroll.adjustments.title')}
      subtitle={getPeriodName(period)}
      fill
      footer={footer}
      onClose={onClose}
    >
      <ReadView read={read}>
        {({ batches }) => (
          <List
            divided
            items={batches}
            keyOf={(batch) => batch.id}
            empty={<EmptyState icon="gift" title={t('payroll.adjustments.none')} />}
            renderItem={(batch) => {
              const label = batch.label || t(`payroll.kinds.${batch.type}`);
              return (
                <MenuRow
                  icon={ADJUSTMENT_ICONS[batch.type]}
                  tone="green"
                  title={label}
                  hint={
                    batch.people > 1
                      ? t('payroll.adjustments.recipients', { count: batch.people })
                      : batch.name
                  }
                  trailing={
                    <Row gap={0}>
                      <Text variant="title" tabular>
                        {formatMoney(batch.amount)}
                      </Text>
                      {isOpen && (
                        <IconButton
                          icon="trash-2"
                          variant="plain"
                          label={t('payroll.adjustments.remove', { label })}
                          onPress={() => removeAdjustment.run(batch, batch.people)}
                        />
                      )}
                    </Row>
                  }
                />
              );
            }}
          />
        )}
      </ReadView>
      {recipientKind === 'member' && <MemberAdjustmentSheet period={period} onClose={closeForm} />}
      {recipientKind === 'crew' && <EventAdjustmentSheet period={period} onClose={closeForm} />}
    </Sheet>
  );
}

function MemberAdjustmentSheet({ period, onClose }: PeriodAdjustmentsSheetProps): ReactNode {
  const t = useText();
  const [member, setMember] = useState<PersonRef>();
  return (
    <AdjustmentSheet
      title={t('payroll.adjustments.add')}
      memberIds={member ? [member.id] : []}
      resolvePeriodId={() => period.id}
      onClose={onClose}
    >
      <WorkerField value={member} onChange={setMember} />
    </AdjustmentSheet>
  );
}

function EventAdjustmentSheet({ period, onClose }: PeriodAdjustmentsSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const [eventId, setEventId] = useState<string>();
  const query = { from: period.from, to: period.to, limit: LONGEST_LIST };
  const events = useRead('GET /events', { query }).data?.events ?? [];
  const crew = useCrewSelection(eventId);
  return (
    <AdjustmentSheet
      title={t('payroll.adjustments.forCrew')}
      memberIds={crew.memberIds}
      resolvePeriodId={() => period.id}
      onClose={onClose}
    >
      <Select
        label={t('common.event')}
        icon="star"
        options={events.map(({ id, name, startDate, endDate }) => ({
          value: id,
          label: name,
          hint: format.dateRange({ from: startDate, to: endDate }),
        }))}
        value={eventId}
        onChange={setEventId}
      />
      {eventId ? <CrewField {...crew} /> : null}
    </AdjustmentSheet>
  );
}
