/**
 * Returns the values that the rider changed, given react-hook-form's formState.dirtyFields. An edit form sends only
 * these: its other values come from a cache, and would revert a change that was made on another phone.
 */
export function pickDirtyFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (dirtyFields[name]) changes[name] = values[name];
  }
  return changes;
}
