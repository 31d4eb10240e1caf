import { requiredContext } from '@/contexts/requiredContext';
import type { WritableObservable } from '@/services/observable';

export interface ToastOptions {
  tone?: 'green' | 'red' | 'blue' | 'amber';
  title?: string;
  retry?(): void;
  action?: { label: string; onPress(): void };
}

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes: a verb, such as "Delete". */
  action: string;
  /** The label of the other button, where "Cancel" would mislead. */
  dismiss?: string;
  danger?: boolean;
  /** An extra option under the message, unchecked at first. */
  checkbox?: { label: string; hint?: string; onChange(isChecked: boolean): void };
}

export interface ReasonQuestion extends Question {
  /** The label of the field, "Reason" by default. */
  label?: string;
  optional?: boolean;
  maxLength?: number;
}

export interface AskedQuestion extends ReasonQuestion {
  wantsReason: boolean;
  /** Takes the reason, which is empty where none was wanted, or null for no. */
  answer(reason: string | null): void;
}

export interface Overlays {
  toast: WritableObservable<(ToastOptions & { message: string }) | null>;
  question: WritableObservable<AskedQuestion | null>;
  /** The ids of the open sheets, the topmost last. */
  sheets: WritableObservable<readonly string[]>;
}

export const [OverlayContext, useOverlays] = requiredContext<Overlays>('OverlayContext');
