import type { Home } from '@salver/core/api/routes/people';
import type { Point } from '@salver/core/rules/geo';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PlaceResults } from '@/components/places/PlaceResults';
import {
  PickerField,
  SearchField,
  Sheet,
  useAction,
  useFormField,
  type FormFieldProps,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface TownFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Shown while the form value is null. Managers do not receive the stored coordinates. */
  storedArea: string;
}

/** Lets a manager replace another member's home with a town. */
export function TownField<Values extends FieldValues>({
  storedArea,
  ...field
}: TownFieldProps<Values>): ReactNode {
  const t = useText();
  const send = useSend();
  const { value, onChange, error } = useFormField<Home | null, Values>(field);
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');

  function selectHome({ lat, lng, area }: Home): void {
    onChange({ lat, lng, area });
    setIsOpen(false);
  }
  const selectPoint = useAction(async (body: Point) =>
    selectHome(await send('POST /places/describe', { body }, { quiet: true })),
  );

  return (
    <PickerField
      label={t('people.fields.town')}
      icon="home"
      text={value?.area ?? storedArea}
      error={error}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet
          title={t('people.fields.town')}
          onClose={() => setIsOpen(false)}
          toolbar={
            <SearchField
              placeholder={t('people.fields.searchTown')}
              value={search}
              onChange={setSearch}
              autoFocus
            />
          }
        >
          {search.trim().length > 1 && (
            <PlaceResults
              text={search}

              onSelectPlace={selectHome}
              onSelectPoint={selectPoint.run}
            />
          )}
        </Sheet>
      )}
    </PickerField>
  );
}
