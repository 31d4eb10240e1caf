import { distanceM } from '@salver/core/rules/geo';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { VenueMap } from '@/components/map';
import { hasGoogleMaps } from '@/services/installation';
import { renderPart } from './support/renderApp';

jest.mock('@/services/installation');

const VENUE = { lat: 45.46, lng: 9.19, radiusM: 200, name: 'Palazzo Reale' };
const PINS = [{ id: 'wanda', lat: 45.461, lng: 9.19, label: 'Wanda Villa', tone: 'green' }];

async function showMap({ hasKey }) {
  hasGoogleMaps.mockReturnValue(hasKey);
  const handlers = { onPinPress: jest.fn(), onDrop: jest.fn() };
  const services = await renderPart(
    <VenueMap label="Map" venue={VENUE} pins={PINS} {...handlers} />,
  );
  const box = screen.UNSAFE_getByType(VenueMap).findByType(View);
  await fireEventAsync(box, 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
  return { ...services, ...handlers };
}

test("with a key, Google's map shows the ring and the pins, and reports presses", async () => {
  const { onPinPress, onDrop } = await showMap({ hasKey: true });
  expect(screen.getByLabelText('Map')).toHaveProp('provider', 'google');
  expect(screen.UNSAFE_getByType('MapCircle').props).toMatchObject({
    radius: 200,
    center: { latitude: 45.46, longitude: 9.19 },
  });
  await fireEventAsync.press(screen.getByLabelText('Wanda Villa'));
  expect(onPinPress).toHaveBeenCalledWith('wanda');
  await fireEventAsync.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 45.5, longitude: 9.2 } },
  });
  expect(onDrop).toHaveBeenCalledWith({ lat: 45.5, lng: 9.2 });
});

test('offline, the site plan takes over with the same pins', async () => {
  const { connection } = await showMap({ hasKey: true });
  await act(async () => connection.lost());
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(screen.getByLabelText('Wanda Villa')).toBeOnTheScreen();
  expect(screen.getByLabelText('North is up. One square is 100 m.')).toBeOnTheScreen();
});

test('without a key, a tap on the site plan drops a pin there, and a drag drops none', async () => {
  const { onDrop } = await showMap({ hasKey: false });
  const touch = (phase, x, y) =>
    fireEventAsync(screen.getByLabelText('Map'), `responder${phase}`, {
      nativeEvent: { touches: [], pageX: x, pageY: y + 80, locationX: x, locationY: y },
    });
  await touch('Grant', 200, 300);
  await touch('Move', 260, 340);
  await touch('Release', 260, 340);
  expect(onDrop).not.toHaveBeenCalled();
  await touch('Grant', 260, 340);
  await touch('Release', 260, 340);
  expect(distanceM(onDrop.mock.calls[0][0], VENUE)).toBeLessThan(1);
});
