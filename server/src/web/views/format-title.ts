/** French puts a space before these marks, and a line must not break there. */
export function formatTitle(title: string): string {
  return title.replace(/ (?=[:;?!])/g, '\u00a0');
}
