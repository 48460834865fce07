import { createRequire } from 'node:module';
import { join } from 'node:path';

import { ROOT } from '../paths';

export default createRequire(join(ROOT, 'server/package.json'))('@fastify/static');
