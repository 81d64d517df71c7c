/**
 * Returns the `updatedAt` for an edit: `nowMs`, but always later than the version it replaces,
 * whatever the clock says.
 */
export function stampEdit(nowMs: number, previousUpdatedAt: string | undefined): string {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
