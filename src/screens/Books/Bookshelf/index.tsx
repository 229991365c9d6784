export function Bookshelf() {
  return null;
}
