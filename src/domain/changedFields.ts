/** The entries of `fields` that are defined and differ in content from those of `record`. */
export function getChangedFields(record: Record<string, unknown>, fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}
