/**
 * Returns a function that gives each name a distinct form: "Report", "Report (2)" and so on.
 * Names that differ only in case or Unicode composition collide, as on most file systems.
 */
export function createNameAllocator(): (name: string) => string {
  const allocatedKeys = new Set<string>();
  const toKey = (name: string): string => name.normalize('NFC').toLowerCase();

  return function allocateName(name) {
    let uniqueName = name;
    for (let index = 2; allocatedKeys.has(toKey(uniqueName)); index++) {
      uniqueName = `${name} (${index})`;
    }
    allocatedKeys.add(toKey(uniqueName));
    return uniqueName;
  };
}
