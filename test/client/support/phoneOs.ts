// Stand-ins for the OS's location, background task and haptics. Import this before the app's code.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const mockOs = {};
const appStateListeners = new Set();

const mockLocation = (timestamp) => ({
  coords: {
    latitude: mockOs.position.lat,
    longitude: mockOs.position.lng,
    accuracy: mockOs.accuracyM,
  },
  timestamp,
});

jest.mock('expo-task-manager', () => ({
  defineTask(_name, executor) {
    mockOs.runTask = executor;
  },
  isTaskRegisteredAsync: async () => mockOs.taskOptions !== null,
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: mockOs.permission }),
  async requestForegroundPermissionsAsync() {
    mockOs.permission = mockOs.promptResult;
    return { status: mockOs.permission };
  },
  async enableNetworkProviderAsync() {},
  async getCurrentPositionAsync() {
    if (!mockOs.position) throw new Error('Location services are disabled');
    const location = mockLocation(0);
    await mockOs.fixDelay;
    return location;
  },
  async startLocationUpdatesAsync(_name, options) {
    if (mockOs.startError) throw mockOs.startError;
    mockOs.taskOptions = options;
  },
  async stopLocationUpdatesAsync() {
    mockOs.taskOptions = null;
  },
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async (type) => mockOs.haptics.push(type),
}));

jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues };
});

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  Object.assign(mockOs, {
    permission: 'granted',
    promptResult: 'granted',
    position: { lat: 45.46, lng: 9.19 },
    accuracyM: 10,
    /** A promise that a position request awaits before it resolves. */
    fixDelay: undefined,
    /** Non-null while the location task is registered. */
    taskOptions: null,
    runTask: undefined,
    startError: undefined,
    haptics: [],
  });
});

export const phoneOs = mockOs;

/** Runs the app's background task with a fix for each of `timestamps`, as the OS would. */
export const runLocationTask = (...timestamps) =>
  act(() => mockOs.runTask({ data: { locations: timestamps.map(mockLocation) } }));

export const setAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));
