import type { WritableObservable } from '@/services/observable';
import { requiredContext } from './requiredContext';

/** The path at which the next navigator starts. */
export const [DestinationContext, useDestination] =
  requiredContext<WritableObservable<string>>('DestinationContext');
