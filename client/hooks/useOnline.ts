import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from './useObservable';

export const useOnline = (): boolean => useObservable(useServices().connection);
