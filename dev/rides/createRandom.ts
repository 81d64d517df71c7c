const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  drawUniform(min: number, max: number): number;
  drawNormal(): number;
}

/** A Lehmer generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  // The sine scatters consecutive seeds, whose sequences would otherwise be multiples of each
  // other.
  let state = 1 + Math.floor((Math.abs(Math.sin(seed + 1) * 10_000) % 1) * (MODULUS - 1));

  function drawUniform(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    drawUniform,
    drawNormal: () =>
      Math.sqrt(-2 * Math.log(drawUniform(0, 1))) * Math.cos(drawUniform(0, 2 * Math.PI)),
  };
}

/** A Gauss-Markov process. Each call advances it by `step`, in the unit of `correlationLength`. */
export function createDrift(
  random: Random,
  deviation: number,
  correlationLength: number,
): (step: number) => number {
  let value = deviation * random.drawNormal();
  return step => {
    const retention = Math.exp(-step / correlationLength);
    value = value * retention + deviation * Math.sqrt(1 - retention ** 2) * random.drawNormal();
    return value;
  };
}
