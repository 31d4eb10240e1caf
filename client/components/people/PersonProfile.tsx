import type { Person } from '@salver/core/api/routes/people';
import { groupConsecutiveDates } from '@salver/core/rules/dateRanges';
import { localDate, toInstant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { WeekList } from '@/components/availability/WeekList';
import { Card, KeyValue, Section } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { useSpokenLanguages } from './useSpokenLanguages';

export function PersonProfile({ person }: { person: Person }): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useMembership().agency;
  const languages = useSpokenLanguages();
  const notSet = t('people.fields.notSet');
  const unnamedHome = person.hasHome ? t('people.fields.homePin') : notSet;
  const unavailableRanges = groupConsecutiveDates(person.unavailableDates).filter(
    ({ to }) => to >= today,
  );
  return (
    <>
      <Section title={t('people.profile.title')}>
        <Card>
          <KeyValue label={t('people.fields.skills')} value={person.skills.join(', ') || notSet} />
          <KeyValue
            label={t('people.fields.languages')}
            value={languages.namesOf(person.languages) || notSet}
          />
          <KeyValue label={t('people.fields.town')} value={person.homeArea || unnamedHome} />
          <KeyValue
            label={t('people.fields.travel')}
            value={t('people.fields.km', { km: person.maxTravelKm })}
          />
          {person.payrollNumber !== undefined && (
            <KeyValue
              label={t('people.fields.payrollNumber')}
              value={person.payrollNumber || notSet}
            />
          )}
          {person.weeklyHoursCap !== null && (
            <KeyValue
              label={t('people.fields.weeklyHoursCap')}
              value={format.hours(person.weeklyHoursCap)}
            />
          )}
          <KeyValue
            label={t('people.person.memberSince')}
            value={format.date(localDate(toInstant(person.createdAt), timeZone))}
          />
        </Card>
      </Section>
      <Section title={t('people.availability.title')}>
        <Card>
          <WeekList availability={person.availability} />
          {unavailableRanges.length > 0 && (
            <KeyValue
              label={t('people.availability.daysOff')}
              value={unavailableRanges.map(format.dateRange).join('\n')}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
