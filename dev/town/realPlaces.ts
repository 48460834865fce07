import { distanceM, type Point } from '@pannier/domain';

import { readOsm, type Tags } from '../../server/src/tiles/osm';
import type { Address, Places, Store } from './places';
import { regionAt } from './regions';

const ZONE_RADIUS_KM = 2.5;
const MOST_ADDRESSES = 800;
const FEWEST_TO_GO_BY = 50;
const MADE_UP_STORES = 6;
const DISTRICT_KINDS = ['suburb', 'quarter', 'neighbourhood', 'village'];

interface Sight extends Point {
  tags: Tags;
}

/** Everything with a name or a house number. A way stands at its middle node. */
async function readSights(mapFile: string): Promise<Sight[]> {
  const positions = new Map<number, Point>();
  const sights: Sight[] = [];
  await readOsm(mapFile, (element) => {
    if (element.type === 'relation') return;
    if (element.type === 'node') positions.set(element.id, { lat: element.lat, lng: element.lon });
    const { tags } = element;
    if (!tags?.name && !tags?.['addr:housenumber']) return;
    const nodeId = element.type === 'node' ? element.id : element.refs[element.refs.length >> 1];
    const position = positions.get(nodeId ?? 0);
    if (position) sights.push({ ...position, tags });
  });
  return sights;
}

function nearestFirst<Place extends Point>(places: Place[], to: Point): Place[] {
  return places
    .map((place) => ({ place, awayM: distanceM(place, to) }))
    .sort((one, other) => one.awayM - other.awayM)
    .map(({ place }) => place);
}

function spread<Item>(items: Item[], most: number): Item[] {
  return items.filter((_, index) => index % Math.ceil(items.length / most) === 0);
}

function middleOf(points: Point[]): Point {
  const median = (axis: keyof Point): number =>
    points.map((point) => point[axis]).sort((one, other) => one - other)[points.length >> 1] ?? 0;
  return { lat: median('lat'), lng: median('lng') };
}

/**
 * A zone around the middle of a real map, with its supermarkets and addresses. A map of roads alone
 * gets made-up stores and house numbers on its real streets.
 */
export async function readPlaces(mapFile: string): Promise<Places> {
  const sights = await readSights(mapFile);
  const lanes = sights.filter(({ tags }) => tags.highway === 'residential');
  if (lanes.length === 0) throw new Error(`MAP_FILE ${mapFile} has no named streets.`);
  const shops = sights.filter(({ tags }) => tags.shop);
  const center = middleOf(shops.length >= FEWEST_TO_GO_BY ? shops : lanes);
  const inZone = (point: Point): boolean => distanceM(point, center) <= ZONE_RADIUS_KM * 1000;

  const doors = sights.filter(
    (sight) => sight.tags['addr:street'] && sight.tags['addr:housenumber'] && inZone(sight),
  );
  const madeUpDoors = nearestFirst(lanes, center)
    .filter((lane, index) => index < MADE_UP_STORES || inZone(lane))
    .map(({ tags, ...point }, index) => ({
      ...point,
      tags: { 'addr:street': tags.name, 'addr:housenumber': String(1 + (index % 90)) },
    }));
  const allHomes: Sight[] = doors.length >= FEWEST_TO_GO_BY ? doors : madeUpDoors;

  const districts = sights.filter(({ tags }) => DISTRICT_KINDS.includes(tags.place ?? ''));
  const towns = sights.filter(({ tags }) => tags.place === 'city' || tags.place === 'town');
  const townName = nearestFirst(towns, center)[0]?.tags.name ?? 'Centre';

  function addressAt({ lat, lng }: Point, { tags }: Sight): Address {
    const street = `${tags['addr:street']} ${tags['addr:housenumber']}`;
    const area = nearestFirst(districts, { lat, lng })[0]?.tags.name ?? townName;
    return { lat, lng, address: `${street}, ${tags['addr:city'] ?? townName}`, area };
  }

  const supermarkets = sights
    .filter((sight) => sight.tags.shop === 'supermarket' && inZone(sight))
    .map((shop): Store => ({
      name: shop.tags.name ?? 'Supermarket',
      ...addressAt(shop, nearestFirst(allHomes, shop)[0] ?? shop),
    }));
  const madeUpStores = spread(allHomes, MADE_UP_STORES).map((home): Store => ({
    name: `${home.tags['addr:street']} Market`,
    ...addressAt(home, home),
  }));
  const country = doors.find(({ tags }) => tags['addr:country'])?.tags['addr:country'];

  return {
    zone: {
      id: `map-${center.lat.toFixed(2)}-${center.lng.toFixed(2)}`,
      name: townName,
      center,
      radiusKm: ZONE_RADIUS_KM,
      ...regionAt(center, country),
    },
    stores: nearestFirst(supermarkets.length > 0 ? supermarkets : madeUpStores, center),
    addresses: spread(allHomes, MOST_ADDRESSES).map((home) => addressAt(home, home)),
  };
}
