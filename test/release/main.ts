import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './bundles';
import { checkNativeProjects } from './nativeProjects';

const scratch = mkdtempSync(join(tmpdir(), 'pannier-release-'));
try {
  checkNativeProjects(join(scratch, 'project'));
  checkBundles(join(scratch, 'export'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
