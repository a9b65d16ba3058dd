/** Returns a whole percentage from 0 to 100, which is 100 only when `completed` reaches `total`. */
export function calculatePercent(completed: number, total: number): number {
  return Math.min(100, Math.floor((completed / total) * 100));
}
