import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { RevealContext } from '../page/Scroller';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface LabelProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a row. */
  grow?: boolean;
  /** From `useFormField`: lets the form scroll to this control when it is the first in error. */
  focusRef?: Ref<{ focus(): void }>;
}

interface LabelledProps extends LabelProps {
  /** The id of the hint or error, for the control to name as its description. */
  noteId?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  grow,
  focusRef,
  noteId,
  children,
}: LabelledProps): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(focusRef, () => ({ focus: () => view.current && reveal?.(view.current) }));
  return (
    <Stack ref={view} gap={6} grow={grow}>
      {!hideLabel && (
        <Text variant="label" tone="soft">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
