import { X509Certificate } from 'node:crypto';

import { countOf, distanceM, type Point } from '@pannier/domain';

import { missingMigrations } from '../database';
import { causeOf } from '../failure';
import { GATEWAY_TIMEOUT_MS } from '../gateways/signedPost';
import { smtpTransport } from '../gateways/smtp';
import { GATEWAY_URLS, readSettings, readTransport, type Settings } from '../settings';
import { readOsm } from '../tiles/osm';
import { print, withDatabase } from './context';
import { formatTable } from './table';

const COVERED_WITHIN_M = 1000;

/** Says how a part stands, gives nothing when it is not set up, and throws what is wrong. */
type Check = () => Promise<string | undefined>;

async function checkTls(): Promise<string> {
  const transport = readTransport(process.env);
  if (transport.kind !== 'tls') return 'ended by the trusted proxy';
  const { validTo } = new X509Certificate(transport.cert);
  if (Date.parse(validTo) < Date.now()) throw new Error(`the certificate expired on ${validTo}`);
  return `the certificate is valid until ${validTo}`;
}

function checkDatabase(): Promise<string> {
  return withDatabase(async (db) => {
    const missing = await missingMigrations(db);
    if (missing.length > 0) {
      throw new Error(`${countOf(missing.length, 'migration')} to apply: run "admin migrate"`);
    }
    const zones = await db.run('SELECT FROM zones');
    if (zones === 0) throw new Error('no zone yet, so orders are refused: run "admin zone add"');
    return `migrated, with ${countOf(zones, 'zone')}`;
  }).catch((error) => Promise.reject(new Error(causeOf(error))));
}

async function checkMap({ MAP_FILE }: Settings): Promise<string | undefined> {
  if (!MAP_FILE) return undefined;
  const bareZones = new Set(
    await withDatabase((db) =>
      db.rows<Point & { id: string }>('SELECT id, center_lat AS lat, center_lng AS lng FROM zones'),
    ).catch(() => []),
  );
  let roads = 0;
  await readOsm(MAP_FILE, (element) => {
    if (element.type === 'way' && element.tags?.highway) roads += 1;
    if (element.type !== 'node') return;
    const node = { lat: element.lat, lng: element.lon };
    for (const zone of bareZones)
      if (distanceM(zone, node) < COVERED_WITHIN_M) bareZones.delete(zone);
  });
  if (roads === 0) throw new Error('holds no roads');
  const [bare] = bareZones;
  if (bare) throw new Error(`does not cover the centre of zone ${bare.id}`);
  return `${countOf(roads, 'road')}, covering every zone`;
}

async function checkMail({ SMTP_URL }: Settings): Promise<string | undefined> {
  if (!SMTP_URL) return undefined;
  await smtpTransport(SMTP_URL).verify();
  return 'the mail server accepts us';
}

// A real request would text, call or pay somebody, so this asks only whether anything answers.
async function checkGateway(url: string | undefined): Promise<string | undefined> {
  if (!url) return undefined;
  const { status } = await fetch(url, {
    method: 'HEAD',
    redirect: 'manual',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  }).catch((error: Error) => Promise.reject(error.cause ?? error));
  if (status >= 300 && status < 400) throw new Error('redirects: set the address it leads to');
  if (status >= 502) throw new Error(`answers ${status}`);
  return 'answers';
}

/** Tries everything that the server depends on. Gives whether all of it is in order. */
export async function checkSetUp(): Promise<boolean> {
  const settings = readSettings(process.env);
  const checks: [string, Check][] = [
    ['TLS', checkTls],
    ['DATABASE_URL', checkDatabase],
    ['MAP_FILE', () => checkMap(settings)],
    ['SMTP_URL', () => checkMail(settings)],
    ...GATEWAY_URLS.map((name): [string, Check] => [name, () => checkGateway(settings[name])]),
    ['on-call contact', async () => settings.ON_CALL_PHONE ?? settings.ON_CALL_EMAIL],
  ];
  const findings = await Promise.all(
    checks.map(([part, check]) =>
      check().then(
        (detail) => ({ part, result: detail ? 'ok' : 'not set', detail }),
        (error: NodeJS.ErrnoException) => ({
          part,
          result: 'FAILED',
          detail: error.message || error.code,
        }),
      ),
    ),
  );
  print(formatTable(findings));
  return findings.every(({ result }) => result !== 'FAILED');
}
