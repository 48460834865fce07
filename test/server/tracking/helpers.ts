import { DOOR, now } from '../harness';

/** The point that many metres due north. */
export const northOf = (point, metres: number) => ({
  lat: point.lat + metres / 111_195,
  lng: point.lng,
});

export const fromDoor = (metres: number) => northOf(DOOR, metres);

export const doorAt = ({ lat, lng }) => ({ drop_lat: lat, drop_lng: lng });

export function ping(rider, point, fields = {}) {
  return rider.post('/pings', {
    pings: [{ ...point, heading: 0, speed: 4, at: now(), ...fields }],
  });
}
