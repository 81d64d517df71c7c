/** Joins the `details` that are set: `15W-50 · 0.8 L`. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
