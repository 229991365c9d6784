import { PanelSection, PanelToggle, type PanelProps } from './controls';

export function PhotoControls({ services: { photoPicker } }: PanelProps) {
  return (
    <PanelSection title="Cover photos">
      {(['camera', 'library'] as const).map(source => (
        <PanelToggle
          key={source}
          label={`Deny the ${source}`}
          initialValue={photoPicker.isDenied[source]}
          onChange={value => {
            photoPicker.isDenied[source] = value;
          }}
        />
      ))}
    </PanelSection>
  );
}
