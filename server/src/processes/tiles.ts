import { cutTiles } from '../tiles/cut';
import type { CutterReport } from '../tiles/cutter';

const [mapFile = '', folder = ''] = process.argv.slice(2);
const report = (message: CutterReport): unknown => process.send?.(message);
let reported = 0;

await cutTiles(mapFile, folder, (share) => {
  const percent = 25 * Math.floor(share * 4);
  if (percent > reported) report({ percent });
  reported = percent;
}).catch((error: Error) => {
  report({ failure: error.message });
  process.exitCode = 1;
});
