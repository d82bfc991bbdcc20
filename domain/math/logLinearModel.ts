import { calculateDotProduct, calculateSum } from './statistics';

/** Returns the probability of each alternative: the softmax of its weighted features. */
export function calculateChoiceProbabilities(
  featureVectors: readonly number[][],
  weights: readonly number[],
): number[] {
  const scores = featureVectors.map(features =>
    calculateDotProduct(features, weights),
  );
  const maxScore = Math.max(...scores);
  const exponentials = scores.map(score => Math.exp(score - maxScore));
  const sum = calculateSum(exponentials);
  return exponentials.map(exponential => exponential / sum);
}
