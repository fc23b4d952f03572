import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type {
  AdsService,
  BannerSlotProps,
} from '../../src/services/adsService';
import type { DeviceControlStore } from './deviceControls';

/** The banner is a box with the text "Advertisement". A `slow` one never loads. */
export function createFakeAds(controls: DeviceControlStore): AdsService {
  function BannerSlot({ onLoad, onError }: BannerSlotProps) {
    const loadMode = useSyncExternalStore(
      controls.subscribe,
      () => controls.getState().ads,
    );
    const reportLoad = useEffectEvent(onLoad);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      if (loadMode === 'loaded') {
        reportLoad();
      } else if (loadMode === 'failed') {
        reportError();
      }
    }, [loadMode]);

    if (loadMode !== 'loaded') {
      return null;
    }
    return (
      <View style={styles.banner}>
        <Text style={styles.label}>Advertisement</Text>
      </View>
    );
  }

  return { canShow: () => controls.getState().ads !== 'none', BannerSlot };
}

const styles = StyleSheet.create({
  banner: {
    height: 50,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: '#DDE3EC',
  },
  label: { fontSize: 12, color: '#344256' },
});
