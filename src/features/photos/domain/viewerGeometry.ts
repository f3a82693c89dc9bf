export const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** The distance that a released swipe is assumed to travel on, in seconds of its velocity. */
const MOMENTUM_SECONDS = 0.2;

/** Returns the size at which `image` fits inside `viewport`. */
export function fitImage(image: Partial<Size>, viewport: Size): Size {
  if (!image.width || !image.height) {
    return viewport;
  }
  const scale = Math.min(
    viewport.width / image.width,
    viewport.height / image.height,
  );
  return { width: image.width * scale, height: image.height * scale };
}

/** Limits a centred image's offset along one axis, so that no edge is pulled into the viewport. */
export function clampOffset(
  offset: number,
  imageLength: number,
  viewportLength: number,
): number {
  'worklet';
  const limit = Math.max(0, (imageLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Returns the page to show after a swipe, which moves by at most one page. */
export function getSwipeTarget(
  { translationX, velocityX }: { translationX: number; velocityX: number },
  {
    index,
    pageCount,
    width,
  }: { index: number; pageCount: number; width: number },
): number {
  'worklet';
  const distance = translationX + velocityX * MOMENTUM_SECONDS;
  const step = Math.abs(distance) > width / 3 ? -Math.sign(distance) : 0;
  return Math.min(Math.max(index + step, 0), pageCount - 1);
}
