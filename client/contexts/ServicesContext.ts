import type { AppServices } from '@/services/AppServices';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<AppServices>('ServicesContext');
