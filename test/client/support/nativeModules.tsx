/** Stand-ins for the native code that jest-expo does not cover. */
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 120_000 });
// The automatic cleanup yields before it unmounts, so pending timers update state outside `act`.
afterEach(cleanupAsync);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

jest.mock('expo-localization', () => {
  const locales = [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' },
  ];
  const calendars = [{ timeZone: 'Europe/London' }];
  return {
    useLocales: () => locales,
    getLocales: () => locales,
    useCalendars: () => calendars,
    getCalendars: () => calendars,
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `salver://${path}`,
  getLinkingURL: jest.fn(),
  openURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateCamera() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Circle: 'MapCircle',
    PROVIDER_GOOGLE: 'google',
  };
});

// FlashList's own Jest set-up names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(844),
    measureFirstChildLayout: measuring(844),
    measureItemLayout: measuring(80),
  };
});
