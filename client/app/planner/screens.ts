import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {};
