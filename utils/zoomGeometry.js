// Content is centred in a viewport, scaled about its centre, then offset: a transform is
// `{ scale, x, y }`. Points are measured from the viewport's top left corner. Gesture callbacks
// call the worklets on the UI thread.

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

function clampNumber(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size, bounds) {
  const ratio = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * ratio, height: size.height * ratio };
}

/** Limits the offset so that the content's edges cannot be dragged into the viewport. */
export function clampTransform({ scale, x, y }, { viewport, content }) {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Changes the scale, between 1 and `layout.maxScale`, keeping the content under `point` in place. */
export function zoomAtPoint(transform, requestedScale, point, layout) {
  'worklet';
  const scale = clampNumber(requestedScale, 1, layout.maxScale);
  const ratio = scale / transform.scale;
  const focalX = point.x - layout.viewport.width / 2;
  const focalY = point.y - layout.viewport.height / 2;
  const x = focalX - (focalX - transform.x) * ratio;
  const y = focalY - (focalY - transform.y) * ratio;
  return clampTransform({ scale, x, y }, layout);
}

/** `point` as fractions of the content's width and height, outside 0 to 1 when it misses it. */
export function toContentFractions(point, transform, { viewport, content }) {
  'worklet';
  return {
    x: (point.x - viewport.width / 2 - transform.x) / (content.width * transform.scale) + 0.5,
    y: (point.y - viewport.height / 2 - transform.y) / (content.height * transform.scale) + 0.5,
  };
}
