/** Returns `baseName`, or if `existingNames` has it the first unused of "baseName 2", "baseName 3", ... */
export function createUniqueName(baseName: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames.map((name) => name.trim().toLowerCase()));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
