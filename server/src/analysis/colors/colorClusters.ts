import type { Oklab } from './oklab.ts';

export type ColorCluster = { center: Oklab; samples: Oklab[] };

const INITIAL_CLUSTER_COUNT = 6;
const ITERATION_COUNT = 6;
/** Folds and shadows change lightness much more than hue, so lightness counts for less. */
const LIGHTNESS_WEIGHT = 0.2;
const MAX_MERGE_DISTANCE = 0.06;

function measureDistance(first: Oklab, second: Oklab): number {
  const lightnessDifference = (first.lightness - second.lightness) * LIGHTNESS_WEIGHT;
  return Math.sqrt(lightnessDifference ** 2 + (first.a - second.a) ** 2 + (first.b - second.b) ** 2);
}

function createCluster(samples: Oklab[]): ColorCluster {
  const center = { lightness: 0, a: 0, b: 0 };
  for (const { lightness, a, b } of samples) {
    center.lightness += lightness / samples.length;
    center.a += a / samples.length;
    center.b += b / samples.length;
  }
  return { center, samples };
}

/** Starts from the mean and adds the sample farthest from all centers, so the result is repeatable. */
function chooseInitialCenters(samples: Oklab[]): Oklab[] {
  const centers = [createCluster(samples).center];
  while (centers.length < INITIAL_CLUSTER_COUNT) {
    const distances = samples.map((sample) =>
      Math.min(...centers.map((center) => measureDistance(sample, center))),
    );
    centers.push(samples[distances.indexOf(Math.max(...distances))]!);
  }
  return centers;
}

function assignSamples(samples: Oklab[], centers: Oklab[]): ColorCluster[] {
  const groups = centers.map((): Oklab[] => []);
  for (const sample of samples) {
    const distances = centers.map((center) => measureDistance(sample, center));
    groups[distances.indexOf(Math.min(...distances))]!.push(sample);
  }
  return groups.filter((group) => group.length > 0).map(createCluster);
}

function mergeShades(clusters: ColorCluster[]): ColorCluster[] {
  const merged: ColorCluster[] = [];
  for (const cluster of clusters.toSorted((a, b) => b.samples.length - a.samples.length)) {
    const index = merged.findIndex(
      ({ center }) => measureDistance(center, cluster.center) < MAX_MERGE_DISTANCE,
    );
    if (index === -1) merged.push(cluster);
    else merged[index] = createCluster([...merged[index]!.samples, ...cluster.samples]);
  }
  return merged;
}

/** Runs k-means over at least one sample, then merges the clusters that are shades of one fabric. */
export function clusterColors(samples: Oklab[]): ColorCluster[] {
  let clusters = assignSamples(samples, chooseInitialCenters(samples));
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) {
    clusters = assignSamples(
      samples,
      clusters.map(({ center }) => center),
    );
  }
  return mergeShades(clusters);
}
