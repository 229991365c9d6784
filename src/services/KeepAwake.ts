export interface KeepAwake {}
