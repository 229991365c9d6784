// @types/papaparse references @types/node, which would make APIs that Hermes lacks compile.
declare module 'papaparse' {
  export const BYTE_ORDER_MARK: string;
  export function unparse(rows: readonly (string | number | null)[][]): string;
  /** `preview` is the maximum number of rows to read. An error's `row` is an index into `data`. */
  export function parse(
    text: string,
    config?: { delimiter: string; newline: string; preview: number },
  ): { data: string[][]; errors: { row: number }[]; meta: { truncated: boolean } };
}
