/** Warning levels in ascending order of severity. */
export const LEVELS = ["none", "yellow", "orange", "red", "vma"];

export function getLevelRank(level) {
  return LEVELS.indexOf(level);
}
