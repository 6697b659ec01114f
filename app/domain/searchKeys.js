/** Removes the differences of case, accents, apostrophes and full stops. */
export function toSearchKey(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .trim()
    .toLowerCase();
}
