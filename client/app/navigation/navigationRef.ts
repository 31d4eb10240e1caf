import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** The navigator on screen, so that what lies outside it, such as a toast, can navigate too. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
