export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function joinSentences(...sentences) {
  return sentences.filter(Boolean).join('. ');
}

function splitWords(name) {
  return name.trim().split(/\s+/);
}

export function getFirstName(name) {
  return splitWords(name)[0];
}

/** The first letters of the first and last words, skipping punctuation, digits and emoji. */
export function getInitials(name) {
  const letters = splitWords(name).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
