import type { FileExchange } from '../../src/services/FileExchange';

export function createPreviewFileExchange() {
  return {} as FileExchange;
}
