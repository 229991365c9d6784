export interface Haptics {}
