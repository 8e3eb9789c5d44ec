/** `26,916`, or with a noun `26,916 places` and `1 place`. */
export function counted(count: number, noun?: string): string {
  const figure = count.toLocaleString('en');
  return noun ? `${figure} ${noun}${count === 1 ? '' : 's'}` : figure;
}

/** Imported text must not break a line or steer the terminal. */
export function printable(text: string): string {
  return text.replace(/[\p{Cc}\s]+/gu, ' ').trim();
}
