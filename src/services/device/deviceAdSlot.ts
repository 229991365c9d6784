import { PlusBanner } from '../../components/organisms/PlusBanner';
import type { AdSlot } from '../AdSlot';

/** The privacy page states that the app uses no ad network; update it before adding one. */
export function createDeviceAdSlot(): AdSlot {
  return { Banner: PlusBanner };
}
