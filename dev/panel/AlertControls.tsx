import type { PanelProps } from './controls';

export function AlertControls(_props: PanelProps) {
  return null;
}
