import { PanelSection, PanelToggle, type PanelProps } from './controls';

export function StorageControls({ services: { storage, undoStorage } }: PanelProps) {
  async function resetPreview() {
    await storage.clearStorage();
    await undoStorage.clearStorage();
    // The other stand-ins keep their state in localStorage.
    localStorage.clear();
    window.parent.location.assign('/');
  }

  return (
    <PanelSection title="Data">
      <button onClick={() => window.parent.location.assign('/?data=sample')}>
        Load sample data
      </button>
      <button onClick={resetPreview}>Reset to a fresh install</button>
      <PanelToggle
        label="Fail writes"
        initialValue={storage.shouldFailWrites}
        onChange={value => {
          storage.shouldFailWrites = value;
        }}
      />
    </PanelSection>
  );
}
