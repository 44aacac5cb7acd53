/** Logistic weights, chosen on the training holdout for F1 and checked there for calibration. */
const WEIGHTS = { bias: -1.5, meanProbability: 2, logAreaRatio: 0.5, presenceLogit: 0.6 };
/** A region this many times the minimum area gains nothing from being larger. */
const MAX_AREA_RATIO = 4.5;
const LOGIT_SMOOTHING = 0.02;

export type RegionEvidence = {
  /** The mean probability of the region's label over its pixels. */
  meanProbability: number;
  /** The region's area divided by the minimum area for its label. */
  areaRatio: number;
  /** The whole-image probability that the label is present. */
  presenceProbability: number;
};

/** Returns the probability that a region is a garment of its label. */
export function computeConfidence({
  meanProbability,
  areaRatio,
  presenceProbability,
}: RegionEvidence): number {
  const presenceLogit = Math.log(
    (presenceProbability + LOGIT_SMOOTHING) / (1 - presenceProbability + LOGIT_SMOOTHING),
  );
  const logit =
    WEIGHTS.bias +
    WEIGHTS.meanProbability * meanProbability +
    WEIGHTS.logAreaRatio * Math.log(Math.min(areaRatio, MAX_AREA_RATIO)) +
    WEIGHTS.presenceLogit * presenceLogit;
  return 1 / (1 + Math.exp(-logit));
}
