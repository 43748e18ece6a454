import { useRef, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useInterstitial } from '../../ads/interstitial-context';
import { useAreAdsEnabled } from '../../ads/use-are-ads-enabled';
import type { Ad } from '../../services/ad-provider';
import { useSheetPresentation } from '../components/use-sheet-presentation';
import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { InterstitialContent } from './InterstitialContent';
import { useAdContent } from './use-ad-content';

export function InterstitialAd(): ReactNode {
  const { ad, isVisible, hideInterstitial } = useInterstitial(state => state);
  const areAdsEnabled = useAreAdsEnabled();
  return (
    ad && (
      <InterstitialModal
        ad={ad}
        isVisible={isVisible && areAdsEnabled}
        onClose={hideInterstitial}
      />
    )
  );
}

interface InterstitialModalProps {
  ad: Ad;
  isVisible: boolean;
  onClose: () => void;
}

function InterstitialModal({ ad, isVisible, onClose }: InterstitialModalProps): ReactNode {
  const content = useAdContent(ad);
  const isAccepted = useRef(false);

  function acceptAd(): void {
    isAccepted.current = true;
    onClose();
  }

  // iOS cannot present the payment sheet while this modal is being dismissed.
  function runAcceptedAction(): void {
    if (isAccepted.current) {
      isAccepted.current = false;
      content.action.onPress();
    }
  }

  const { isMounted, isModalVisible, completeDismissal } = useSheetPresentation(
    isVisible,
    runAcceptedAction,
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible && isMounted ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  if (!isMounted) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isModalVisible}
      onRequestClose={onClose}
      onDismiss={completeDismissal}
    >
      <Animated.View style={[styles.container, fadeStyle]}>
        <InterstitialContent
          content={content}
          isPromotion={ad.kind === 'remove_ads_promotion'}
          onAccept={acceptAd}
          onClose={onClose}
        />
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
