/** Replaces the excess over `maxLength` code points with `…`, which precedes the last `endLength` of them. */
export function shortenText(text: string, maxLength: number, endLength = 0): string {
  const characters = text.length > maxLength ? Array.from(text) : null;
  if (!characters || characters.length <= maxLength) {
    return text;
  }
  characters.splice(maxLength - endLength - 1, characters.length - maxLength + 1, '…');
  return characters.join('');
}
