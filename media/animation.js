export const FRAME = { width: 360, height: 200 };

/** Returns the eased progress, from 0 to 1, of a transition at `time`. All values are seconds. */
export function getProgress(time, start, duration) {
  const ratio = Math.min(1, Math.max(0, (time - start) / duration));
  return ratio < 0.5 ? 4 * ratio ** 3 : 1 - (2 - 2 * ratio) ** 3 / 2;
}

/** Returns a value that eases to 1 from `start` and back to 0 by `end`. */
export function getVisibility(time, start, end, duration = 0.4) {
  return getProgress(time, start, duration) - getProgress(time, end - duration, duration);
}

export function interpolate(from, to, progress) {
  return from + (to - from) * progress;
}

/** Wraps SVG fragments in a group with a transform and an opacity. */
export function drawGroup({ x = 0, y = 0, scale = 1, rotation = 0, opacity = 1 }, ...fragments) {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${scale})`;
  return `<g transform="${transform}" opacity="${opacity}">${fragments.join('')}</g>`;
}

/** Joins `count` SVG fragments, each drawn by `drawItem(index)`. */
export function drawSeries(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/**
 * Draws a scene through a camera that eases between keyframes.
 *
 * @param {number} time
 * @param {{start: number, x: number, y: number, zoom: number}[]} keyframes `x` and `y` are the
 *   scene coordinates at the centre of the frame.
 * @param {...string} fragments
 */
export function drawThroughCamera(time, keyframes, ...fragments) {
  const { x, y, zoom } = keyframes.reduce((camera, keyframe) => {
    const progress = getProgress(time, keyframe.start, 1.1);
    return {
      x: interpolate(camera.x, keyframe.x, progress),
      y: interpolate(camera.y, keyframe.y, progress),
      zoom: 1 / interpolate(1 / camera.zoom, 1 / keyframe.zoom, progress),
    };
  });
  const offset = { x: FRAME.width / 2 - x * zoom, y: FRAME.height / 2 - y * zoom };
  return drawGroup({ ...offset, scale: zoom }, ...fragments);
}
