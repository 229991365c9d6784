import type { PanelProps } from './controls';

export function PhotoControls(_props: PanelProps) {
  return null;
}
