import { distanceM, type Point, type Zone } from '@pannier/domain';

type Region = Pick<Zone, 'country' | 'timezone' | 'currency' | 'emergencyNumber'>;

// An extract does not say its time zone or currency, so the demo takes those of the nearest row.
const ROWS: [
  lat: number,
  lng: number,
  country: string,
  timezone: string,
  currency: string,
  emergency?: string,
][] = [
  [52.1, 5.3, 'NL', 'Europe/Amsterdam', 'EUR'],
  [50.8, 4.4, 'BE', 'Europe/Brussels', 'EUR'],
  [48.4, 1.5, 'FR', 'Europe/Paris', 'EUR'],
  [44.6, 3.5, 'FR', 'Europe/Paris', 'EUR'],
  [52.5, 11.5, 'DE', 'Europe/Berlin', 'EUR'],
  [49.8, 9.2, 'DE', 'Europe/Berlin', 'EUR'],
  [47.8, 15.2, 'AT', 'Europe/Vienna', 'EUR'],
  [46.9, 7.8, 'CH', 'Europe/Zurich', 'CHF'],
  [43.5, 11.5, 'IT', 'Europe/Rome', 'EUR'],
  [40.4, -2.0, 'ES', 'Europe/Madrid', 'EUR'],
  [39.9, -8.8, 'PT', 'Europe/Lisbon', 'EUR'],
  [52.8, -1.4, 'GB', 'Europe/London', 'GBP', '999'],
  [53.3, -7.5, 'IE', 'Europe/Dublin', 'EUR'],
  [55.9, 11.2, 'DK', 'Europe/Copenhagen', 'DKK'],
  [59.3, 16.5, 'SE', 'Europe/Stockholm', 'SEK'],
  [52.0, 19.5, 'PL', 'Europe/Warsaw', 'PLN'],
  [39.0, -77.0, 'US', 'America/New_York', 'USD', '911'],
  [37.0, -93.0, 'US', 'America/Chicago', 'USD', '911'],
  [38.0, -121.0, 'US', 'America/Los_Angeles', 'USD', '911'],
  [19.4, -99.1, 'MX', 'America/Mexico_City', 'MXN', '911'],
  [-23.5, -46.6, 'BR', 'America/Sao_Paulo', 'BRL', '190'],
  [6.5, 3.4, 'NG', 'Africa/Lagos', 'NGN'],
  [-28.0, 26.0, 'ZA', 'Africa/Johannesburg', 'ZAR'],
  [21.0, 78.0, 'IN', 'Asia/Kolkata', 'INR'],
  [1.3, 103.8, 'SG', 'Asia/Singapore', 'SGD', '995'],
  [35.7, 138.0, 'JP', 'Asia/Tokyo', 'JPY', '119'],
  [-34.5, 149.0, 'AU', 'Australia/Sydney', 'AUD', '000'],
];

/** A guess for the demo. `knownCountry` settles it near a border. */
export function regionAt(point: Point, knownCountry: string | undefined): Region {
  const regions = ROWS.map(([lat, lng, country, timezone, currency, emergencyNumber = '112']) => ({
    awayM: distanceM(point, { lat, lng }),
    region: { country, timezone, currency, emergencyNumber },
  }));
  const inCountry = regions.filter(({ region }) => region.country === knownCountry);
  const likely = inCountry.length > 0 ? inCountry : regions;
  return likely.reduce((nearest, other) => (other.awayM < nearest.awayM ? other : nearest)).region;
}
