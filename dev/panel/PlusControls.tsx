import type { PanelProps } from './controls';

export function PlusControls(_props: PanelProps) {
  return null;
}
