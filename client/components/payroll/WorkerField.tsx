import type { PersonRef } from '@salver/core/api/routes/shared';
import { useState, type ReactNode } from 'react';
import { MemberPickerSheet } from '@/components/people/MemberPickerSheet';
import { PickerField } from '@/components/ui';
import { useText } from '@/hooks/useText';

interface WorkerFieldProps {
  value: PersonRef | undefined;
  onChange(member: PersonRef): void;
}

/** Picks any member, including deactivated ones, who can still be owed pay. */
export function WorkerField({ value, onChange }: WorkerFieldProps): ReactNode {
  const t = useText();
  const [isPicking, setIsPicking] = useState(false);
  const label = t('common.roles.worker');

  function handlePick(member: PersonRef): void {
    onChange(member);
    setIsPicking(false);
  }

  return (
    <PickerField
      label={label}
      icon="user"
      text={value?.name ?? ''}
      onPress={() => setIsPicking(true)}
    >
      {isPicking && (
        <MemberPickerSheet
          title={label}
          state="all"
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </PickerField>
  );
}
