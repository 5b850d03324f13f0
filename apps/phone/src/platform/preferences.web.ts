export function readPreference(key: string): string | undefined {
  return localStorage.getItem(`shootday.${key}`) ?? undefined;
}

export function savePreference(key: string, value: string): void {
  localStorage.setItem(`shootday.${key}`, value);
}
