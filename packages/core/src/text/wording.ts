/** "1 shot", "2 shots". */
export function count(number: number, one: string, many = `${one}s`): string {
  return `${number} ${number === 1 ? one : many}`;
}

/** The parts that are present, as one line. */
export function line(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "plannedMinutes" as "Planned minutes". */
export function fieldLabel(field: string): string {
  const words = field
    .replace(/(.)Ids?$/, '$1')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
