import type { MapInsets, Point } from '@pannier/domain';

import { mapCamera } from './mapLook';

export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

// On a small map the margins shrink, so that this share of the clear part is left.
const LEAST_SHARE_FITTED = 0.4;

export interface MapSize {
  width: number;
  height: number;
}

/** The padding around points that are fitted into view. */
export function fitPadding(
  insets: MapInsets,
  { width, height }: MapSize,
  margin: MapInsets = mapCamera.margin,
): MapInsets {
  const granted = (edge: keyof MapInsets, opposite: keyof MapInsets, size: number): number => {
    const covered = insets[edge] + insets[opposite];
    if (covered >= size) return 0;
    const spare = (size - covered) * (1 - LEAST_SHARE_FITTED);
    return insets[edge] + margin[edge] * Math.min(1, spare / (margin[edge] + margin[opposite]));
  };
  return {
    top: granted('top', 'bottom', height),
    right: granted('right', 'left', width),
    bottom: granted('bottom', 'top', height),
    left: granted('left', 'right', width),
  };
}

/** The padding whose middle is where a followed rider sits. */
export function followPadding(insets: MapInsets, { height }: MapSize): MapInsets {
  const clear = Math.max(0, height - insets.top - insets.bottom);
  return { ...insets, top: insets.top + clear * (2 * mapCamera.followDrop - 1) };
}

/** Calls `show` each frame on the way from one point to another. Returns a function that stops it. */
export function glide(
  from: Point,
  to: Point,
  durationMs: number,
  show: (point: Point, share: number) => void,
): () => void {
  const startMs = performance.now();
  let frame = requestAnimationFrame(function step() {
    const elapsedMs = performance.now() - startMs;
    const share = elapsedMs >= durationMs ? 1 : elapsedMs / durationMs;
    show(
      { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share },
      share,
    );
    if (share < 1) frame = requestAnimationFrame(step);
  });
  return () => cancelAnimationFrame(frame);
}
