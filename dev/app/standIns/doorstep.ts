import type { Shot } from '@/src/services';

// As large as a phone's picture, so that the app has something to shrink.
const WIDTH = 2400;
const HEIGHT = 3200;
/** The scene is laid out on a grid of 300 by 400. */
const GRID_WIDTH = 300;

const DOOR_COLORS = ['#1F5F5B', '#7A2E2E', '#27476E', '#3B3F45'];

/** Draws two grocery bags at a front door. */
export function drawDoorstep(): Shot {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw on a canvas');
  pen.scale(WIDTH / GRID_WIDTH, WIDTH / GRID_WIDTH);

  const box = (color: string, x: number, y: number, w: number, h: number, radius = 0): void => {
    pen.fillStyle = color;
    pen.beginPath();
    pen.roundRect(x, y, w, h, radius);
    pen.fill();
  };

  // Wall
  box('#D9CBBB', 0, 0, 300, 400);
  for (let row = 0; row < 20; row += 1) {
    for (let brick = 0; brick < 8; brick += 1) {
      const shade = 46 + ((row * 7 + brick * 13) % 9);
      box(`hsl(14 38% ${shade}%)`, brick * 44 - (row % 2) * 22, row * 16, 42, 14, 1);
    }
  }

  // Door
  box('#F4F0E8', 62, 14, 176, 296);
  box(DOOR_COLORS[Math.floor(Math.random() * DOOR_COLORS.length)] ?? 'teal', 74, 26, 152, 284);
  for (const x of [90, 156]) {
    box('#CFE3E8', x, 44, 54, 84, 2);
    box('#00000022', x, 184, 54, 106, 2);
  }
  box('#D8B45A', 124, 148, 52, 13, 2);
  box('#D8B45A', 206, 160, 12, 12, 6);

  // Step and mat
  box('#B9B6AF', 0, 310, 300, 90);
  box('#CFCCC5', 44, 306, 212, 18, 2);
  box('#7C6246', 70, 336, 160, 42, 5);

  // Groceries, then the bags around them
  box('#DDAA62', 102, 226, 15, 70, 8);
  box('#4E9A51', 118, 252, 36, 36, 18);
  box('#FAFAF7', 172, 270, 19, 40, 3);
  box('#D9482F', 192, 284, 20, 20, 10);
  for (const [x, y] of [
    [92, 276],
    [162, 296],
  ] as const) {
    box('#C79A63', x, y, 62, 364 - y, 2);
    box('#00000018', x + 48, y, 14, 364 - y);
    box('#FFFFFF', x + 10, y + 22, 28, 18, 2);
  }

  return { uri: canvas.toDataURL('image/jpeg'), width: WIDTH, height: HEIGHT };
}
