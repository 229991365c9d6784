import { StyleSheet, Text, View } from 'react-native';
import { PlusBanner } from '../../src/components/organisms/PlusBanner';
import { AD_BANNER_HEIGHT, type AdSlot } from '../../src/services/AdSlot';

export const AD_STATES = ['plus', 'placeholder', 'empty', 'failing'] as const;

type AdState = (typeof AD_STATES)[number];

const BANNERS: Record<AdState, AdSlot['Banner']> = {
  plus: PlusBanner,
  placeholder: () => (
    <View style={styles.placeholder}>
      <Text>Ad placeholder</Text>
    </View>
  ),
  empty: () => null,
  failing: () => {
    throw new Error('Banner threw because adState is failing');
  },
};

/** Returns the state that `?ad=` names, or `plus`. */
export function getAdParameter(): AdState {
  const parameter = new URLSearchParams(location.search).get('ad');
  return AD_STATES.find(adState => adState === parameter) ?? 'plus';
}

export function createPreviewAdSlot(adState: AdState = 'plus'): AdSlot {
  return { Banner: BANNERS[adState] };
}

const styles = StyleSheet.create({
  placeholder: {
    height: AD_BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#D4D4D4',
  },
});
