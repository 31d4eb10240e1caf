import { Refusal } from '@salver/core/api/refusal';
import { instantAt } from '@salver/core/rules/time';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { connectServices, thisDevice } from '@/services/AppServices';
import { createMemoryStore } from '../../../bench/support/memoryStore';
import { movableClock } from '../../../dev/backend/movableClock';
import { createFakeServer } from '../../support/fakeApi';
import { renderApp } from './renderApp';

/** The instant of a local time in Rome on 7 May 2027. */
export const getInstant = (time) => instantAt('2027-05-07', time, 'Europe/Rome');
export const getIsoTime = (time) => new Date(getInstant(time)).toISOString();

export const pressButton = async (name) =>
  fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));

const launchedServices = [];
afterEach(() => launchedServices.splice(0).forEach(({ queue }) => queue.close()));

/** A phone at 18:00 on the day of the shift, with an in-memory server and a persistent storage. */
export function createPhone() {
  const clock = movableClock(() => 0);
  clock.set(getInstant('18:00'));
  const server = createFakeServer(clock);
  const client = server.createClient(() => 'member-1');
  const device = { clock, storage: createMemoryStore() };
  const api = {
    async call(route, request) {
      if (phone.offline) throw new Refusal('offline');
      phone.sentPingTimes.push(...(request?.body?.pings ?? []).map(({ at }) => at));
      return client.call(route, request);
    },
  };

  const phone = {
    server,
    offline: false,
    sentPingTimes: [],
    setTime: (time) => clock.set(getInstant(time)),
    async launch(screenName, options) {
      launchedServices.push(
        await renderApp(screenName, { role: 'worker', api, device, ...options }),
      );
    },
    /** Creates the services as the entry point does, and mounts no component. */
    launchHeadless() {
      const services = connectServices('https://salver.invalid', { ...thisDevice, ...device });
      Object.assign(services.api, api);
      launchedServices.push(services);
    },
    async kill() {
      await screen.unmountAsync();
      launchedServices.pop().queue.close();
    },
    async reconnect() {
      phone.offline = false;
      await act(() => launchedServices.at(-1).queue.flush());
    },
    /** Records a roll call from another device. */
    recordRollCall(direction, assignmentId) {
      const at = new Date(clock.now()).toISOString();
      const stamp = { id: `${direction} ${assignmentId}`, at, sentAt: at, lastServerTime: null };
      return client.call('POST /roll-call', {
        body: { ...stamp, direction, assignmentIds: [assignmentId] },
      });
    },
  };
  return phone;
}
