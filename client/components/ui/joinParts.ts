/** Joins the non-empty parts of a line of text with a middle dot. */
export const joinParts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
