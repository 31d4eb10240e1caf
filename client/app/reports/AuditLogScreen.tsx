import type { PersonRef } from '@salver/core/api/routes/shared';
import { AUDIT_CATEGORIES, type AuditCategory } from '@salver/core/audit';
import type { DateRange } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { AuditEntryList } from '@/components/audit/AuditEntryList';
import { MemberPickerSheet } from '@/components/people/MemberPickerSheet';
import { Chip, ChipRow, DateRangeChip, FilterChip, Screen, Sheet } from '@/components/ui';
import { useText } from '@/hooks/useText';

interface Filters {
  category?: AuditCategory;
  member?: PersonRef;
  range?: DateRange;
}

export default function AuditLogScreen(): ReactNode {
  const t = useText();
  const [filters, setFilters] = useState<Filters>({});
  const [isPickingMember, setIsPickingMember] = useState(false);
  const [openBatch, setOpenBatch] = useState<{ number: number; title: string }>();
  const { category, member, range } = filters;
  const query = { category, memberId: member?.id, ...range };

  const toolbar = (
    <ChipRow scroll>
      <FilterChip
        label={t('audit.category')}
        icon="tag"
        options={AUDIT_CATEGORIES.map((value) => ({
          value,
          label: t(`audit.categories.${value}`),
        }))}
        value={category}
        onChange={(value) => setFilters({ ...filters, category: value })}
      />
      <Chip
        role="button"
        label={member?.name ?? t('audit.person')}
        icon="user"
        trailingIcon="chevron-down"
        selected={member !== undefined}
        onPress={() => setIsPickingMember(true)}
      />
      <DateRangeChip
        label={t('common.dates')}
        value={range}
        onChange={(value) => setFilters({ ...filters, range: value })}
      />
      {(category || member || range) && (
        <Chip label={t('common.clear')} icon="x" onPress={() => setFilters({})} />
      )}
    </ChipRow>
  );

  return (
    <Screen fill width="form" toolbar={toolbar}>
      <AuditEntryList key={JSON.stringify(query)} query={query} onOpenBatch={setOpenBatch} />
      {isPickingMember && (
        <MemberPickerSheet
          title={t('audit.person')}
          onPick={(person) => {
            setFilters({ ...filters, member: person });
            setIsPickingMember(false);
          }}
          onClose={() => setIsPickingMember(false)}
        />
      )}
      {openBatch && (
        <Sheet fill title={openBatch.title} onClose={() => setOpenBatch(undefined)}>
          <AuditEntryList query={{ ...query, batch: openBatch.number }} />
        </Sheet>
      )}
    </Screen>
  );
}
