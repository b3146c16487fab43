// Crop edges are `{ left, top, right, bottom }`, as fractions of an image from its top left corner.

const MIN_CROP_FRACTION = 0.03;
// A wider image is a letterhead already. Any other is taken for a letter that has one at its top.
const MIN_LETTERHEAD_ASPECT_RATIO = 3;
const TYPICAL_LETTERHEAD_ASPECT_RATIO = 4;

export function getInitialCropEdges({ width, height }) {
  const aspectRatio = width / height;
  const bottom =
    aspectRatio >= MIN_LETTERHEAD_ASPECT_RATIO ? 1 : aspectRatio / TYPICAL_LETTERHEAD_ASPECT_RATIO;
  return { left: 0, top: 0, right: 1, bottom: Math.max(bottom, MIN_CROP_FRACTION) };
}

/** Moves one edge by `change`, within the image and short of the opposite edge. */
export function moveCropEdge(edges, edgeName, change) {
  const [minimum, maximum] = {
    left: [0, edges.right - MIN_CROP_FRACTION],
    top: [0, edges.bottom - MIN_CROP_FRACTION],
    right: [edges.left + MIN_CROP_FRACTION, 1],
    bottom: [edges.top + MIN_CROP_FRACTION, 1],
  }[edgeName];
  return { ...edges, [edgeName]: Math.max(minimum, Math.min(edges[edgeName] + change, maximum)) };
}

export const convertEdgesToCrop = ({ left, top, right, bottom }) => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});
