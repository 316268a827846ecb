import {createHash} from 'crypto';

/** A deterministic source of random choices. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    const digest = createHash('sha256')
      .update(`${seed} ${drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  return {
    drawFraction,
    drawChance: probability => drawFraction() < probability,
    drawItem: items => items[Math.floor(drawFraction() * items.length)],
  };
}
