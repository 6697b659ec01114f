const SECOND_PERSON = { You: 'You', you: 'you', Your: 'Your', your: 'your' };
const THIRD_PERSON = { You: 'They', you: 'they', Your: 'Their', your: 'their' };

/** Returns the words that refer to the plan's person, keyed by their second-person form. */
export function getPronouns({ dependant }) {
  return dependant ? THIRD_PERSON : SECOND_PERSON;
}
