import { addZone } from '../../../server/src/admin/zones';
import { ZONE } from '../harness';

/** A time zone in which no test runs across midnight. */
export function whereItIsNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** Adds a zone too far away to draw any order, and gives its id. */
export async function addFarZone(db, details = {}) {
  const id = crypto.randomUUID();
  await addZone(db, {
    ...ZONE,
    id,
    center: { lat: 0, lng: 0 },
    timezone: whereItIsNoon(),
    ...details,
  });
  return id;
}
