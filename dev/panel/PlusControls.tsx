import { AD_STATES, getAdParameter } from '../services/previewAdSlot';
import { PanelSection, PanelSelect, type PanelProps } from './controls';

export function PlusControls({ services: { billing } }: PanelProps) {
  return (
    <PanelSection title="Plus">
      <PanelSelect
        label="Store connection"
        options={['online', 'offline', 'stalled']}
        initialValue={billing.connection}
        onChange={connection => {
          billing.connection = connection;
          billing.releaseStalledCalls();
        }}
      />
      <PanelSelect
        label="Purchase outcome"
        options={['purchased', 'pending', 'cancelled', 'rejected']}
        initialValue={billing.purchaseOutcome}
        onChange={outcome => {
          billing.purchaseOutcome = outcome;
        }}
      />
      <button onClick={billing.approvePendingPurchase}>Approve the pending purchase</button>
      <button onClick={() => billing.publishEntitlement('free')}>Expire Plus</button>
      <PanelSelect
        label="Ad state"
        options={AD_STATES}
        initialValue={getAdParameter()}
        onChange={adState => window.parent.location.assign(`/?ad=${adState}`)}
      />
    </PanelSection>
  );
}
