import type { Feature } from '../../platform/feature';

export const backups: Feature = {};
