/** Converts full-width characters to ASCII, removes invisible ones (zero-width, directional) and trims. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .trim();
}
