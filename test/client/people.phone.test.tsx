import { invalidField, Refusal } from '@salver/core/api/refusal';
import { AVAILABILITY_PRESETS } from '@salver/core/rules/profile';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';
import { devicePosition } from '@/services/position';
import { membershipOf, renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    bytes = async () => Uint8Array.of(65);
    create() {}
    write() {}
    delete() {}
  },
}));

const PROFILE = {
  id: 'member-1',
  name: 'Wanda Villa',
  phone: '',
  email: null,
  emailVerified: false,
  skills: [],
  languages: ['it'],
  home: { lat: 45.58, lng: 9.27, area: 'Monza' },
  maxTravelKm: 25,
  availability: AVAILABILITY_PRESETS.evenings,
  unavailableDates: [],
};

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

describe('onboarding', () => {
  const renderOnboarding = ({ replies, device } = {}) =>
    renderApp('Onboarding', {
      memberships: [membershipOf('worker', { onboarded: false, locationConsent: false })],
      replies: {
        'GET /me/profile': PROFILE,
        'GET /skills': [],
        'PATCH /me/profile': {},
        ...replies,
      },
      device,
    });

  test('requests location permission only after the explained switch is turned on', async () => {
    const requestPermission = jest.fn(async () => 'granted');
    const position = {
      ...devicePosition,
      permission: async () => 'undetermined',
      requestPermission,
    };
    await renderOnboarding({ device: { position } });
    await press('Next');
    await press('Next');
    await press('Next');
    await screen.findByText(/used only while you are checked in/);
    expect(requestPermission).not.toHaveBeenCalled();

    await press('Share my location at work', 'switch');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('keeps a rejected phone number beside its error', async () => {
    const rejectPhone = () => Promise.reject(invalidField('phone', 'bad_phone'));
    await renderOnboarding({ replies: { 'PATCH /me/profile': rejectPhone } });
    await enterText('Phone', '12');
    await press('Next');
    expect(await screen.findByText(/Check this number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('12');
  });

  if (Platform.OS === 'android') {
    test('returns to the previous step on the back button', async () => {
      await renderOnboarding();
      await press('Next');
      await screen.findByText('Where do you set off from?');
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Tell us about yourself')).toBeOnTheScreen();
    });
  }
});

test('the profile sends the edited fields only', async () => {
  const saveProfile = jest.fn(() => ({}));
  await renderApp('Profile', {
    role: 'worker',
    replies: { 'GET /me/profile': PROFILE, 'PATCH /me/profile': saveProfile },
  });
  await press('50 km', 'radio');
  await press('Save');
  expect(saveProfile.mock.calls[0][0]).toEqual({ body: { maxTravelKm: 50 } });
});

test('the profile can be changed back after a save', async () => {
  const saveProfile = jest.fn(() => ({}));
  await renderApp('Profile', {
    role: 'worker',
    replies: { 'GET /me/profile': PROFILE, 'PATCH /me/profile': saveProfile },
  });
  await press('50 km', 'radio');
  await press('Save');
  await press('25 km', 'radio');
  await press('Save');
  expect(saveProfile.mock.calls[1][0]).toEqual({ body: { maxTravelKm: 25 } });
});

test('a preset with fewer days replaces the whole week', async () => {
  const saveProfile = jest.fn(() => ({}));
  await renderApp('Availability', {
    role: 'worker',
    replies: { 'GET /me/profile': PROFILE, 'PATCH /me/profile': saveProfile },
  });
  await press('Weekends', 'radio');
  await press('Save');
  expect(Object.keys(saveProfile.mock.calls[0][0].body.availability)).toEqual(['0', '6']);
});

test('availability rejects a window that starts and ends at the same time', async () => {
  await renderApp('Availability', { role: 'worker', replies: { 'GET /me/profile': PROFILE } });
  await press(/^Monday: /);
  await enterText('To', '17:00');
  await press('Apply');
  expect(await screen.findByText('Choose an end that differs from the start.')).toBeOnTheScreen();
});

describe('staff import', () => {
  async function pickFile(size, previewFile) {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'staff.csv', uri: 'file:///cache/staff.csv', size }],
    });
    await renderApp('StaffImport', { replies: { 'POST /staff-import/preview': previewFile } });
    await press('Choose a file');
  }

  test('uploads the bytes of the picked document', async () => {
    const previewFile = jest.fn(() => Promise.reject(new Refusal('empty_file')));
    await pickFile(1, previewFile);
    await screen.findByText('There are no people in this file.');
    expect(previewFile.mock.calls[0][0].body).toEqual(Uint8Array.of(65));
  });

  test('rejects an oversized document without uploading it', async () => {
    const previewFile = jest.fn();
    await pickFile(11_000_000, previewFile);
    await screen.findByText('This is too large. The limit is 10 MB.');
    expect(previewFile).not.toHaveBeenCalled();
  });
});

test('the data export opens the share sheet', async () => {
  const file = {
    name: 'Personal data.xlsx',
    contentType: 'application/zip',
    bytes: Uint8Array.of(1),
  };
  await renderApp('MyData', { role: 'worker', replies: { 'GET /me/data-export': file } });
  await press('Download my data');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Personal data.xlsx', expect.anything()),
  );
});

test('the message export opens the share sheet', async () => {
  const messages = [{ conversationName: 'Gala', sentAt: '2027-05-03T08:00:00Z' }];
  const page = { messages, keys: [], hasMore: false };
  await renderApp('MyData', { role: 'worker', replies: { 'GET /me/messages': page } });
  await press('Download my messages');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/My messages.txt', expect.anything()),
  );
});
