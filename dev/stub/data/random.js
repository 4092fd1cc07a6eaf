import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Returns a function like Math.random whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat64(generator);
}

/** Returns one of `values`. A `skew` above 1 favours the first ones. */
export function pickRandom(values, random, skew = 1) {
  return values[Math.floor(random() ** skew * values.length)];
}
