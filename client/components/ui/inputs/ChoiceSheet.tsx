import { fold, matchesSearch } from '@salver/core/search';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { useAction } from '../forms/useAction';
import { Sheet } from '../overlays/Sheet';
import { List } from '../page/List';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Checkbox, Radio } from './Checkbox';
import { SearchField } from './Field';
import type { Option, OptionValue } from './Option';

const MOST_WITHOUT_SEARCH = 8;

interface ChoiceSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  /** Stays open after a pick, which then toggles. */
  multiple?: boolean;
  onPick(value: Value): void;
  /** Offers to create what was typed. The value that it returns is then picked. */
  onCreate?(typed: string): Promise<Value> | Value;
  onClose(): void;
}

export function ChoiceSheet<Value extends OptionValue>({
  title,
  options,
  chosen,
  multiple,
  onPick,
  onCreate,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const t = useText();
  const phone = useLayout() === 'phone';
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const long = options.length > MOST_WITHOUT_SEARCH;
  const shown = options.filter(({ label, hint = '' }) => matchesSearch(`${label} ${hint}`, typed));
  const isNew = typed !== '' && !options.some(({ label }) => fold(label) === fold(typed));

  const pick = (value: Value): void => {
    onPick(value);
    if (!multiple) onClose();
  };
  const create = useAction(async () => {
    if (onCreate) pick(await onCreate(typed));
    setQuery('');
  });

  const Choice = multiple ? Checkbox : Radio;
  const row = ({ value, label, hint, disabled }: Option<Value>): ReactNode => (
    <Choice
      key={value}
      {...{ label, hint, disabled }}
      value={chosen.includes(value)}
      onChange={() => pick(value)}
    />
  );
  const toolbar = (long || onCreate) && (
    <>
      <SearchField
        label={t(onCreate ? 'shell.searchOrCreate' : 'common.search')}
        value={query}
        onChange={setQuery}
        autoFocus={!phone}
      />
      {onCreate && isNew && (
        <Button
          label={t('shell.createNamed', { name: typed })}
          icon="plus"
          variant="tinted"
          compact
          onPress={create.run}
          busy={create.busy}
        />
      )}
    </>
  );
  const empty = (
    <Text tone="muted" align="center">
      {t(onCreate && !typed ? 'shell.typeToCreate' : 'common.noMatches')}
    </Text>
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      fill={long}
      toolbar={toolbar}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      {long ? (
        <List
          items={shown}
          keyOf={({ value }) => String(value)}
          renderItem={row}
          gap={space.xs}
          empty={empty}
        />
      ) : (
        <Stack gap={space.xs}>{shown.length > 0 ? shown.map(row) : empty}</Stack>
      )}
    </Sheet>
  );
}
