/** Splits `name` into lower-case words without diacritics: "Lumière-2" gives ["lumiere", "2"]. */
export function splitWords(name: string): string[] {
  return (
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? []
  );
}

export function hasAnyWord(name: string, words: readonly string[]): boolean {
  return splitWords(name).some((word) => words.includes(word));
}

export function isLightName(name: string): boolean {
  return hasAnyWord(name, ['light', 'lights', 'lts']);
}

export function isSpaJetsName(name: string): boolean {
  return hasAnyWord(name, ['jet', 'jets']) && !hasAnyWord(name, ['deck', 'swim', 'laminar']);
}

export function isUnusedName(name: string): boolean {
  return splitWords(name).join(' ') === 'not used';
}

/** Matches the names that a controller ships with: "Aux 3", "AuxEx", "Feature 1". */
export function isFactoryName(name: string): boolean {
  return /^(aux ?\d+|aux ?ex(tra)?|feature ?\d+)$/i.test(name.trim());
}
