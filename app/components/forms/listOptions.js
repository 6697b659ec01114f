/** Returns a ChoiceField's options, one for each key of descriptions. */
export function listOptions(titles, descriptions) {
  return Object.entries(descriptions).map(([value, description]) => ({
    value,
    title: titles[value],
    description,
  }));
}
