import { AlertControls } from './AlertControls';
import { PhotoControls } from './PhotoControls';
import { PlusControls } from './PlusControls';
import { StorageControls } from './StorageControls';
import type { PanelProps } from './controls';

export function ControlPanel({ services }: PanelProps) {
  return (
    <>
      <h1>Preview controls</h1>
      <StorageControls services={services} />
      <AlertControls services={services} />
      <PhotoControls services={services} />
      <PlusControls services={services} />
    </>
  );
}
