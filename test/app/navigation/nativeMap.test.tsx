import '../../stand-ins/mapsModule';

import type { MapLine, MapMarker } from '@pannier/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { MapMarker as Marker, Polyline } from 'react-native-maps';

import { lineLooks } from '@/src/design-system/mapLook';
import { NativeMap } from '@/src/device/map';
import type { MapProps } from '@/src/services';

const HERE = { lat: 48.85, lng: 2.35 };
const THERE = { lat: 48.86, lng: 2.37 };
const NATIVE_THERE = { latitude: 48.86, longitude: 2.37 };

const line = (kind: MapLine['kind']): MapLine => ({ id: kind, kind, points: [HERE, THERE] });
const marker = (kind: MapMarker['kind'], position = HERE): MapMarker => ({
  id: kind,
  kind,
  label: kind,
  position,
});

// The library runs as it is, up to the commands that it would send to the native map.
const spyOn = (owner, command: string) => jest.spyOn(owner.prototype, command).mockImplementation();
const [fit, setCamera, animateCamera] = ['fitToCoordinates', 'setCamera', 'animateCamera'].map(
  (command) => spyOn(MapView, command),
);
const [slideMarker, placeMarker] = ['animateMarkerToCoordinate', 'setCoordinates', 'redraw'].map(
  (command) => spyOn(Marker, command),
);
beforeEach(() => jest.clearAllMocks());

const mapOf = (scene: Partial<MapProps>) => (
  <NativeMap label="Map" scheme="light" camera={{ mode: 'free' }} {...scene} />
);
const emit = (event: string, nativeEvent = {}) =>
  fireEvent(screen.getByLabelText('Map'), event, { nativeEvent });
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const layOut = () => emit('layout', { layout: { width: 321, height: 233 } });

async function open(scene: Partial<MapProps>) {
  render(mapOf(scene));
  layOut();
  emit('mapReady');
  await pass(0);
}

test('a route is fitted once, in whole points, and only when the map is ready and has a size', () => {
  const insets = { top: 80.5, right: 0, bottom: 60, left: 0 };
  const scene = () => mapOf({ camera: { mode: 'fit', points: [HERE, THERE] }, insets });
  render(scene());
  emit('mapReady');
  expect(fit).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Map').props.mapPadding).toBeUndefined();

  layOut();
  screen.rerender(scene());
  expect(fit).toHaveBeenCalledTimes(1);
  const [points, { edgePadding, animated }] = fit.mock.lastCall as any;
  expect(points).toContainEqual(NATIVE_THERE);
  expect(animated).toBe(false);
  expect(Object.values(edgePadding).filter(Number.isInteger)).toHaveLength(4);
  expect(screen.getByLabelText('Map')).toHaveProp('mapPadding', insets);
});

test('the camera follows the rider, and stays where a gesture left it', async () => {
  const onGesture = jest.fn();
  await open({ camera: { mode: 'follow', center: HERE, heading: 0 }, onGesture });
  screen.rerender(mapOf({ camera: { mode: 'follow', center: THERE, heading: 90 }, onGesture }));
  expect(animateCamera.mock.lastCall?.[0]).toMatchObject({ center: NATIVE_THERE, heading: 90 });

  const { onRegionChangeStart } = screen.getByLabelText('Map').props;
  onRegionChangeStart({ nativeEvent: { isGesture: false } });
  expect(onGesture).not.toHaveBeenCalled();
  if (Platform.OS === 'android') onRegionChangeStart({ nativeEvent: { isGesture: true } });
  else emit('panDrag');
  expect(onGesture).toHaveBeenCalledTimes(1);

  jest.clearAllMocks();
  screen.rerender(mapOf({ camera: { mode: 'free' } }));
  for (const command of [fit, setCamera, animateCamera]) expect(command).not.toHaveBeenCalled();
});

test('traffic lies over the route, and a tap chooses only an alternative or its callout', async () => {
  const onSelect = jest.fn();
  await open({
    lines: [line('heavy'), line('route'), line('alternative')],
    markers: [marker('store'), marker('callout')],
    onSelect,
  });
  const cores = screen.UNSAFE_getAllByType(Polyline).filter((_line, index) => index % 2 === 1);
  expect(cores.map(({ props }) => props.strokeColor)).toEqual(
    ['alternative', 'route', 'heavy'].map((kind) => lineLooks[kind].colors.light[0]),
  );
  expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();

  for (const shape of [...cores, ...screen.getAllByLabelText(/store|callout/)])
    shape.props.onPress?.({});
  expect(onSelect.mock.calls).toEqual([['alternative'], ['callout']]);
});

test('the rider glides to a new position', async () => {
  await open({ markers: [marker('rider')] });
  screen.rerender(mapOf({ markers: [marker('rider', THERE)] }));
  await pass(1000);

  if (Platform.OS === 'android') {
    expect(slideMarker.mock.calls).toEqual([[NATIVE_THERE, 1000]]);
  } else {
    expect(placeMarker.mock.calls.length).toBeGreaterThan(10);
    expect(placeMarker).toHaveBeenLastCalledWith(NATIVE_THERE);
  }
});
