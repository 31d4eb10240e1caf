import { groupBy } from '@salver/core/collections';
import { titleRate } from '@salver/core/rules/rates';
import { useState, type ReactNode } from 'react';
import { useRateText } from '@/components/payroll/useRateText';
import { Button, Menu, MenuRow, ReadView, Section } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { ChargeRateSheet } from './ChargeRateSheet';

/** A client's charge rate for each job title. Renders nothing unless the viewer is a manager. */
export function ChargeRatesCard({ clientId }: { clientId: string }): ReactNode {
  const t = useText();
  const formatRate = useRateText();
  const navigate = useNavigate();
  const today = useToday();
  const skip = !useCan('manage');
  const read = useRead('GET /clients/:clientId/charge-rates', { params: { clientId } }, { skip });
  const allTitles = useRead('GET /job-titles', {}, { skip }).data?.jobTitles;
  const [editedTitle, setEditedTitle] = useState<{ id: string; name: string }>();
  if (skip) return null;

  const ratesByTitle = groupBy(read.data?.rates ?? [], (rate) => rate.jobTitleId);
  const jobTitles = allTitles?.filter(({ id, archived }) => !archived || ratesByTitle.has(id));

  function describeCurrentRate(jobTitleId: string): string {
    const rates = ratesByTitle.get(jobTitleId);
    return rates ? formatRate(titleRate(rates, today)) : t('reports.chargeRates.notSet');
  }

  const statementButton = (
    <Button
      label={t('reports.chargeRates.statement')}
      icon="file-text"
      variant="tinted"
      compact
      onPress={() => navigate('Reports', { view: 'statement', clientId })}
    />
  );
  return (
    <Section title={t('reports.chargeRates.title')} action={statementButton}>
      <ReadView read={read}>
        {() => (
          <Menu>
            {jobTitles?.length === 0 && (
              <MenuRow
                title={t('reports.chargeRates.addJobTitle')}
                onPress={() => navigate('JobTitles')}
              />
            )}
            {jobTitles?.map((jobTitle) => (
              <MenuRow
                key={jobTitle.id}
                title={jobTitle.name}
                hint={describeCurrentRate(jobTitle.id)}
                onPress={() => setEditedTitle(jobTitle)}
              />
            ))}
          </Menu>
        )}
      </ReadView>
      {editedTitle && (
        <ChargeRateSheet
          clientId={clientId}
          jobTitle={editedTitle}
          rates={ratesByTitle.get(editedTitle.id) ?? []}
          onClose={() => setEditedTitle(undefined)}
        />
      )}
    </Section>
  );
}
