/** Joins the non-empty `parts` of a detail line: "5B · Room 12". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
