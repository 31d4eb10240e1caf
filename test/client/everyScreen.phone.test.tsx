import { screen as view, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { FAILURE_TITLE, getPathParams, SCREEN_CASES } from '../support/screenCases';
import { startBackendProcess } from './support/backendProcess';
import { renderApp } from './support/renderApp';

let backend;
beforeAll(async () => {
  backend = await startBackendProcess();
});
afterAll(() => backend.stop());

test.each(SCREEN_CASES)(
  '$screen renders server data for the $viewer',
  async ({ screen, viewer }) => {
    let pendingCallCount = 0;
    async function call(route, input) {
      pendingCallCount += 1;
      try {
        return await backend.call(viewer, route, input);
      } finally {
        pendingCallCount -= 1;
      }
    }

    await renderApp(screen, {
      params: getPathParams(screen, backend.params),
      signedIn: viewer !== 'signedOut',
      replies: { 'GET /me': () => call('GET /me') },
      api: { call },
    });
    await waitFor(() => {
      expect(view.queryAllByRole('heading').length).toBeGreaterThan(0);
      expect(view.queryAllByLabelText(/^Loading/).length + pendingCallCount).toBe(0);
    });

    expect(navigationRef.getCurrentRoute().name).toBe(screen);
    expect(view.queryAllByText(FAILURE_TITLE).length).toBe(0);
  },
);
