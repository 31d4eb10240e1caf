import { screenUrl, type ScreenName } from '@salver/core/screens';
import { useDestination } from '@/contexts/DestinationContext';

/** Switches to `agencyId`, which must not be the agency in view, and opens the screen `name`. */
export function useOpenInAgency(): (agencyId: string, name: ScreenName) => void {
  const destination = useDestination();
  return (agencyId, name) => destination.set(screenUrl(name, { agency: agencyId }));
}
