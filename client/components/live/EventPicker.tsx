import type { LiveEvent } from '@salver/core/api/routes/live';
import { groupBy } from '@salver/core/collections';
import { useState, type ReactNode } from 'react';
import { Chip, ChipGroup, ChipRow, ChoiceSheet, joinParts, type Option } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { getPresence, type LiveEntry } from './liveRoster';

/** With more events than this, the choice moves from a row of chips to a sheet. */
const MAX_CHIP_COUNT = 3;

interface EventPickerProps {
  events: LiveEvent[];
  roster: readonly LiveEntry[];
  selected: LiveEvent;
  onSelect(eventId: string): void;
}

/** The choice among today's events. An event at which people have not arrived is marked. */
export function EventPicker({ events, roster, selected, onSelect }: EventPickerProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingByEvent = groupBy(
    roster.filter((entry) => getPresence(entry, now) === 'not_arrived'),
    (entry) => entry.event.id,
  );

  const options = events.map(({ id, name, venue, shifts: [firstShift] }): Option<string> => {
    const count = missingByEvent.get(id)?.length ?? 0;
    return {
      value: id,
      label: name,
      icon: count > 0 ? 'alert-circle' : 'map-pin',
      hint: joinParts(
        firstShift && format.time(firstShift.startsAt, venue.timeZone),
        venue.name,
        count > 0 && t('live.notArrivedCount', { count }),
      ),
    };
  });

  if (events.length <= MAX_CHIP_COUNT) {
    return (
      <ChipGroup
        label={t('common.event')}
        hideLabel
        scroll
        options={options}
        value={selected.id}
        onChange={onSelect}
      />
    );
  }
  return (
    <ChipRow>
      <Chip
        role="button"
        selected
        label={selected.name}
        accessibleName={`${t('common.event')}: ${selected.name}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('live.todaysEvents')}
          options={options}
          chosen={[selected.id]}
          onPick={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipRow>
  );
}
