// Collision detection for labels. Points and boxes are Leaflet's, in canvas pixels.
import { bounds } from 'leaflet';

const SAMPLE_SPACING = 8;
// The least ratio of chord to path length at which a stretch of road can hold straight text.
const MIN_STRAIGHTNESS = 0.996;

export function createBox(center, width, height) {
  return bounds(center.subtract([width / 2, height / 2]), center.add([width / 2, height / 2]));
}

/** Returns evenly spaced points along `line`, omitting those outside `visibleBox`. */
export function sampleLine(line, visibleBox) {
  const samples = [];
  let offset = 0;
  line.slice(1).forEach((end, index) => {
    const start = line[index];
    const length = start.distanceTo(end);
    for (; offset < length; offset += SAMPLE_SPACING) {
      const sample = start.add(end.subtract(start).multiplyBy(offset / length));
      if (visibleBox.contains(sample)) samples.push(sample);
    }
    offset -= length;
  });
  return samples;
}

/** Returns the nearly straight runs of `samples` that are `length` pixels long, middle first. */
export function findStraightRuns(samples, length) {
  const stepCount = Math.ceil(length / SAMPLE_SPACING);
  const middleIndex = (samples.length - stepCount) / 2;
  return samples
    .slice(stepCount)
    .map((_, startIndex) => startIndex)
    .sort((a, b) => Math.abs(a - middleIndex) - Math.abs(b - middleIndex))
    .map((startIndex) => samples.slice(startIndex, startIndex + stepCount + 1))
    .filter((run) => {
      const straightness = run[0].distanceTo(run.at(-1)) / (stepCount * SAMPLE_SPACING);
      return Math.abs(1 - straightness) < 1 - MIN_STRAIGHTNESS;
    });
}

/**
 * Returns `reserveBoxes(boxes)`, which occupies the boxes and returns true if all of them are
 * inside `visibleBox` and overlap nothing that is already occupied.
 */
export function createBoxAllocator(visibleBox, obstacles) {
  const occupiedBoxes = [...obstacles];
  return function reserveBoxes(boxes) {
    const isFree = boxes.every(
      (box) => visibleBox.contains(box) && !occupiedBoxes.some((other) => other.overlaps(box)),
    );
    if (isFree) occupiedBoxes.push(...boxes);
    return isFree;
  };
}
