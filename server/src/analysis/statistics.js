export const computeSum = values =>
  values.reduce((sum, value) => sum + value, 0);

export const computeMean = values => computeSum(values) / values.length;

export function computeRms(values) {
  let energy = 0;
  for (let index = 0; index < values.length; index++) {
    energy += values[index] * values[index];
  }
  return Math.sqrt(energy / values.length);
}

export const computeMedian = values =>
  Float64Array.from(values).sort()[Math.floor(values.length / 2)];

export const findMaxIndex = values =>
  values.reduce(
    (maxIndex, value, index) => (value > values[maxIndex] ? index : maxIndex),
    0,
  );

/** Returns the element-wise sum of arrays of equal length. */
export function addArrays(arrays) {
  const sums = new Float32Array(arrays[0].length);
  for (const values of arrays) {
    for (let index = 0; index < sums.length; index++) {
      sums[index] += values[index];
    }
  }
  return sums;
}

export const subtractArrays = (first, second) =>
  first.map((value, index) => value - second[index]);

/**
 * Averages each value with `radius` neighbours on both sides. The radius
 * shrinks towards the ends, so a straight line stays unchanged.
 */
export function computeMovingAverage(values, radius) {
  const prefixSums = new Float64Array(values.length + 1);
  values.forEach((value, index) => {
    prefixSums[index + 1] = prefixSums[index] + value;
  });
  return values.map((_, index) => {
    const extent = Math.min(radius, index, values.length - 1 - index);
    const sum = prefixSums[index + extent + 1] - prefixSums[index - extent];
    return sum / (2 * extent + 1);
  });
}

/** Returns Pearson's correlation coefficient. */
export function computeCorrelation(first, second) {
  const [x, y] = [first, second].map(values => {
    const mean = computeMean(values);
    return values.map(value => value - mean);
  });
  const covariance = computeMean(x.map((value, index) => value * y[index]));
  return covariance / (computeRms(x) * computeRms(y));
}
