import type { UnpaidWork } from '@salver/core/api/routes/payroll';
import { sumOf } from '@salver/core/collections';
import { useState, type ReactNode } from 'react';
import { Banner, Menu, MenuRow, Sheet } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { PeriodDatesSheet } from './PeriodDatesSheet';
import { usePeriodName } from './usePeriodName';

interface UnpaidWorkBannerProps {
  unpaid: readonly UnpaidWork[];
  onPeriodCreated(periodId: string): void;
}

/** Reports rows that no period will pay: between periods, or unapproved in a locked one. */
export function UnpaidWorkBanner({ unpaid, onPeriodCreated }: UnpaidWorkBannerProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const getPeriodName = usePeriodName();
  const [isListOpen, setIsListOpen] = useState(false);
  const [selectedGap, setSelectedGap] = useState<UnpaidWork>();

  function openItem(item: UnpaidWork): void {
    if (!item.lockedPeriodId) return setSelectedGap(item);
    setIsListOpen(false);
    navigate('Timesheets', { from: item.from, to: item.to });
  }

  function handleCreated(periodId: string): void {
    setIsListOpen(false);
    onPeriodCreated(periodId);
  }

  return (
    <>
      <Banner
        tone="red"
        message={t('payroll.unpaid.summary', { count: sumOf(unpaid, ({ rows }) => rows) })}
        action={{ label: t('payroll.unpaid.show'), onPress: () => setIsListOpen(true) }}
      />
      {isListOpen && (
        <Sheet title={t('payroll.unpaid.title')} onClose={() => setIsListOpen(false)}>
          <Menu>
            {unpaid.map((item) => (
              <MenuRow
                key={item.from}
                icon={item.lockedPeriodId ? 'lock' : 'calendar'}
                tone="red"
                title={getPeriodName(item)}
                hint={t(item.lockedPeriodId ? 'payroll.unpaid.locked' : 'payroll.unpaid.gap', {
                  count: item.rows,
                })}
                onPress={() => openItem(item)}
              />
            ))}
          </Menu>
          {selectedGap && (
            <PeriodDatesSheet
              period={selectedGap}
              onCreated={handleCreated}
              onClose={() => setSelectedGap(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
