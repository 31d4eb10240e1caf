import { fireEventAsync, screen } from '@testing-library/react-native';
import { PAY_TOTALS } from './support/payFixtures';
import { renderApp } from './support/renderApp';

const TOTALS = { ...PAY_TOTALS, attendanceCount: 1, charged: null, margin: null, unratedHours: 0 };

test('a search filters the rows of a report, ignoring accents', async () => {
  const names = ['José Ruiz', ...Array.from({ length: 9 }, (_, index) => `Worker ${index}`)];
  const rows = names.map((name) => ({ ...TOTALS, id: name, name, detail: '', date: null }));
  await renderApp('Reports', {
    params: { view: 'worker' },
    replies: { 'GET /reports': { rows, totals: TOTALS, unapprovedRowCount: 0 } },
  });
  await screen.findByText('Worker 0');

  await fireEventAsync.changeText(screen.getByPlaceholderText('Search'), 'jose');

  expect(screen.getByText('José Ruiz')).toBeOnTheScreen();
  expect(screen.queryByText('Worker 0')).toBeNull();
});
