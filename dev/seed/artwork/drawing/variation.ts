/** Returns a pseudorandom number in [`min`, `max`) that depends only on `seed`, so output is reproducible. */
export function getRandom(seed: number, min: number, max: number): number {
  const noise = Math.sin(seed * 12.9898 + 4.1) * 43758.5453;
  return min + (noise - Math.floor(noise)) * (max - min);
}

/** Returns the colour at `index`, wrapping around at the end of `options`. */
export function cycleColor(options: [string, ...string[]], index: number): string {
  return options[index % options.length] ?? options[0];
}
