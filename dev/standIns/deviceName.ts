import { DEFAULT_DEVICE } from '../devState';

export const getDeviceName = (): string => DEFAULT_DEVICE;
