import type { TeamFilter } from '@salver/core/api/routes/people';
import { ROLES } from '@salver/core/rules/permissions';
import { MEMBER_STATES } from '@salver/core/rules/profile';
import type { ReactNode } from 'react';
import { ChipRow, FilterChip, SearchField } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { useSpokenLanguages } from './useSpokenLanguages';

const MISSING_DATA_OPTIONS = ['account', 'email', 'profile'] as const;
const MAX_SEARCH_LENGTH = 100;

interface TeamFiltersProps {
  filter: TeamFilter;
  onChange(filter: TeamFilter): void;
}

export function TeamFilters({ filter, onChange }: TeamFiltersProps): ReactNode {
  const t = useText();
  const skills = useRead('GET /skills').data ?? [];
  const languages = useSpokenLanguages();
  return (
    <>
      <SearchField
        placeholder={t('people.team.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={filter.search ?? ''}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <ChipRow scroll>
        <FilterChip
          label={t('common.status')}
          options={MEMBER_STATES.map((value) => ({ value, label: t(`people.state.${value}`) }))}
          value={filter.state === 'all' ? undefined : filter.state}
          onChange={(state) => onChange({ ...filter, state: state ?? 'all' })}
        />
        <FilterChip
          label={t('people.team.skill')}
          options={skills.map(({ name }) => ({ value: name, label: name }))}
          value={filter.skill}
          onChange={(skill) => onChange({ ...filter, skill })}
        />
        <FilterChip
          label={t('people.team.language')}
          options={languages.options}
          value={filter.language}
          onChange={(language) => onChange({ ...filter, language })}
        />
        <FilterChip
          label={t('people.fields.role')}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={filter.role}
          onChange={(role) => onChange({ ...filter, role })}
        />
        <FilterChip
          label={t('people.team.missing')}
          options={MISSING_DATA_OPTIONS.map((value) => ({
            value,
            label: t(`people.team.lacking.${value}`),
          }))}
          value={filter.lacking}
          onChange={(lacking) => onChange({ ...filter, lacking })}
        />
      </ChipRow>
    </>
  );
}
