import type { LocalTime } from '@salver/core/rules/time';
import { readTime } from '@salver/core/rules/typedInput';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { TypedField, type TypedProps } from './TypedField';

export function TimeField(props: TypedProps<LocalTime>): ReactNode {
  const t = useText();
  const format = useFormat();
  const write = (time: LocalTime): string => (time === '24:00' ? time : format.clockTime(time));
  const example = write('18:30');
  return (
    <TypedField
      icon="clock"
      // A twelve-hour clock needs letters.
      inputMode={example.startsWith('18') ? 'decimal' : 'text'}
      selectTextOnFocus
      {...props}
      read={readTime}
      write={write}
      unreadable={t('shell.badTime', { example })}
    />
  );
}
