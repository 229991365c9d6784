import type { FileExchange } from '../FileExchange';

export function createDeviceFileExchange() {
  return {} as FileExchange;
}
