import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import * as z from 'zod';

import { type Environment, readEnvironment } from './environment';

/** Who ends TLS. No setting gives `plain`: only a dev or test entry can hand it in. */
export type Transport =
  | { kind: 'tls'; cert: Buffer; key: Buffer }
  | { kind: 'proxy'; trusted: string[] | { hops: number } }
  | { kind: 'plain' };

const fileContents = z.string().transform((file, context) => {
  try {
    return readFileSync(file);
  } catch {
    context.addIssue(`cannot read ${file}`);
    return z.NEVER;
  }
});

const proxyHops = z
  .string()
  .regex(/^(true|[1-9])$/i)
  .transform((hops) => ({ hops: Number(hops) || 1 }));

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxyAddresses = z
  .string()
  .transform((list) => list.trim().split(/[\s,;]+/))
  .pipe(z.array(proxyAddress));

const transportSchema = z.object({
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  TRUST_PROXY: z
    .union([proxyHops, proxyAddresses], "must be the proxy's addresses, or the number of proxies")
    .optional(),
});

export function readTransport(environment: Environment): Transport {
  const given = readEnvironment(transportSchema, environment);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUST_PROXY: trusted } = given;
  if (cert && key) {
    try {
      createSecureContext({ cert, key });
    } catch (cause) {
      throw new Error('TLS_CERT_FILE, TLS_KEY_FILE: must be a PEM certificate and its key', {
        cause,
      });
    }
    return { kind: 'tls', cert, key };
  }
  if (trusted && !cert && !key) return { kind: 'proxy', trusted };
  throw new Error(
    'Set both TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY for a proxy that ends TLS.',
  );
}
