/** Returns the keys whose values were added, replaced or removed. */
export function listChangedIds(
  previous: ReadonlyMap<string, object>,
  next: ReadonlyMap<string, object>,
): string[] {
  if (previous === next) {
    return [];
  }
  return [
    ...[...next.keys()].filter(id => previous.get(id) !== next.get(id)),
    ...[...previous.keys()].filter(id => !next.has(id)),
  ];
}
