export interface FileExchange {}
