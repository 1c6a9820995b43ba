/** Joins the non-empty `details` into one caption: "PDF · 8.4 MB". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
