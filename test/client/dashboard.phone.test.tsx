import { sumKpis } from '@salver/core/rules/kpis';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const EMPTY_KPIS = sumKpis([], 'EUR');
const DAYS = [
  { ...EMPTY_KPIS, date: '2027-05-01', cost: '70.00', accepted: 1, headcount: 2 },
  { ...EMPTY_KPIS, date: '2027-05-02', cost: '91.00', accepted: 2, headcount: 2 },
];

const renderDashboard = (days) =>
  renderApp('Dashboard', {
    replies: {
      'GET /dashboard': {
        days,
        totals: sumKpis(days, 'EUR'),
        jobTitles: [],
        today: { present: 4, late: 1, absent: 2, notArrived: 0, expected: 0 },
      },
    },
  });

const findCostChart = () => screen.findByRole('slider', { name: 'Cost over time' });

test('coverage is accepted slots as a percentage of headcount', async () => {
  await renderDashboard(DAYS);
  expect(within(await screen.findByLabelText('Coverage')).getByText('75%')).toBeOnTheScreen();
});

test('coverage is a dash when there are no shifts', async () => {
  await renderDashboard([{ ...EMPTY_KPIS, date: '2027-05-01' }]);
  expect(within(await screen.findByLabelText('Coverage')).getByText('–')).toBeOnTheScreen();
});

test("touching a bar shows that day's cost", async () => {
  await renderDashboard(DAYS);
  const chart = await findCostChart();
  await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEventAsync(chart, 'responderGrant', { nativeEvent: { locationX: 200 } });
  expect(screen.getByText('€91.00')).toBeOnTheScreen();
});

test('a screen reader steps through the bars', async () => {
  await renderDashboard(DAYS);
  const chart = await findCostChart();
  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: /^1 May 2027, Approved €70\.00/ });
});
