import type { PayPeriod } from '@salver/core/api/routes/payShapes';
import { matchesSearch } from '@salver/core/search';
import { useEffect, useState, type ReactNode } from 'react';
import { RecentFilesButton } from '@/components/documents/RecentFilesButton';
import { PayrollLines } from '@/components/payroll/PayrollLines';
import { PeriodChips } from '@/components/payroll/PeriodChips';
import { PeriodDatesSheet } from '@/components/payroll/PeriodDatesSheet';
import { PeriodOverview } from '@/components/payroll/PeriodOverview';
import { UnpaidWorkBanner } from '@/components/payroll/UnpaidWorkBanner';
import { usePeriodName } from '@/components/payroll/usePeriodName';
import { WideToolbar } from '@/components/payroll/WideToolbar';
import { EmptyState, ReadView, Screen, SearchField, useLayout } from '@/components/ui';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

/** The oldest open period, or else the latest. `periods` is latest first. */
function getDefaultPeriod(periods: readonly PayPeriod[]): PayPeriod | undefined {
  return periods.filter(({ status }) => status === 'open').pop() ?? periods[0];
}

export default function PayrollScreen(): ReactNode {
  const t = useText();
  const getPeriodName = usePeriodName();
  const isWide = useLayout() === 'wide';
  const params = useParams('Payroll');
  const setParams = useSetParams();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const periodsRead = useRead('GET /pay-periods');
  const { periods = [], unpaid = [], proposed } = periodsRead.data ?? {};
  const periodId = params.periodId ?? getDefaultPeriod(periods)?.id ?? '';
  const payrollRead = useRead(
    'GET /pay-periods/:periodId',
    { params: { periodId } },
    { skip: !periodId, throttleMs: 500 },
  );
  const selectPeriod = (id: string): void => setParams({ periodId: id });

  // The URL keeps a period in view after it is paid, and drops one that was deleted.
  const isLoaded = payrollRead.data !== undefined;
  const isDeleted = payrollRead.refusal?.key === 'not_found';
  useEffect(() => {
    if (isLoaded) setParams({ periodId });
    if (isDeleted) setParams({ periodId: undefined });
  }, [isLoaded, isDeleted, periodId, setParams]);

  const searchField = (
    <SearchField label={t('payroll.search')} value={search} onChange={setSearch} />
  );
  const periodChips = proposed && periods.length > 0 && (
    <PeriodChips
      periods={periods}
      proposed={proposed}
      selectedId={periodId}
      onSelect={selectPeriod}
      onCreate={() => setIsCreating(true)}
    />
  );
  const toolbar = isWide ? (
    <WideToolbar searchField={searchField}>{periodChips}</WideToolbar>
  ) : (
    periodChips
  );

  return (
    <Screen
      fill
      read={periodId ? payrollRead : periodsRead}
      actions={<RecentFilesButton />}
      toolbar={periodChips && toolbar}
    >
      {periodId ? (
        <ReadView read={payrollRead}>
          {(payroll) => (
            <PayrollLines
              period={payroll.period}
              lines={payroll.lines.filter(({ member }) =>
                matchesSearch(`${member.name} ${member.payrollNumber}`, search),
              )}
              header={
                <>
                  {unpaid.length > 0 && (
                    <UnpaidWorkBanner unpaid={unpaid} onPeriodCreated={selectPeriod} />
                  )}
                  <PeriodOverview key={periodId} payroll={payroll} />
                  {!isWide && payroll.lines.length > 0 && searchField}
                </>
              }
              empty={
                payroll.lines.length > 0 ? (
                  <EmptyState icon="search" title={t('common.noMatches')} />
                ) : (
                  <EmptyState
                    icon="clipboard"
                    title={t('payroll.noLines')}
                    message={t('payroll.noLinesHint')}
                  />
                )
              }
            />
          )}
        </ReadView>
      ) : (
        <ReadView read={periodsRead}>
          {(overview) => (
            <EmptyState
              icon="credit-card"
              title={t('payroll.periods.none')}
              message={t('payroll.periods.noneHint')}
              action={{
                label: t('payroll.periods.start', { period: getPeriodName(overview.proposed) }),
                onPress: () => setIsCreating(true),
              }}
            />
          )}
        </ReadView>
      )}
      {isCreating && proposed && (
        <PeriodDatesSheet
          period={proposed}
          onCreated={selectPeriod}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
