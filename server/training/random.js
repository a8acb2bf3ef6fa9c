import seedrandom from 'seedrandom';

/** A reproducible source of random choices. */
export class Random {
  /** @param {string} seed */
  constructor(seed) {
    this.next = seedrandom.alea(seed);
  }

  drawUniform(min, max) {
    return min + (max - min) * this.next();
  }

  drawLogUniform(min, max) {
    return min * (max / min) ** this.next();
  }

  /** Both bounds are included. */
  drawInteger(min, max) {
    return Math.floor(this.drawUniform(min, max + 1));
  }

  drawBoolean(probability) {
    return this.next() < probability;
  }

  /** Returns a linear gain that is uniform in decibels. */
  drawGain(minDb, maxDb) {
    return 10 ** (this.drawUniform(minDb, maxDb) / 20);
  }

  drawItem(items) {
    return items[this.drawInteger(0, items.length - 1)];
  }

  /** @param {[weight: number, item: any][]} entries */
  drawWeighted(entries) {
    let remaining =
      this.next() * entries.reduce((sum, [weight]) => sum + weight, 0);
    return entries.find(([weight]) => (remaining -= weight) <= 0)[1];
  }

  /** Returns white noise in [-1, 1). */
  drawNoise(length) {
    return new Float32Array(length).map(() => 2 * this.next() - 1);
  }
}
