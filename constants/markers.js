/** Image sizes in points. `anchorY` is the distance from the top edge to the marked coordinate. */
export const MARKER_SHAPES = {
  pin: { width: 44, height: 52, anchorY: 46 },
  selectedPin: { width: 60, height: 71, anchorY: 63 },
  cluster: { width: 52, height: 52, anchorY: 26 },
};

/** The counts that have a cluster image. From 10 up, an image also stands for larger counts. */
export const CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 25, 50, 100, 500];
