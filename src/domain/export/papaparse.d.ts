// @types/papaparse references @types/node, which would make APIs that Hermes lacks compile.
declare module 'papaparse' {
  export const BYTE_ORDER_MARK: string;
  export function unparse(rows: readonly (string | number | null)[][]): string;
}
