import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAreAdsEnabled } from '../../ads/ad-hooks';
import { useInterstitial } from '../../ads/InterstitialProvider';
import type { Ad } from '../../services/ad-provider';
import { QueuedModal } from '../components/QueuedModal';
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

  return (
    <QueuedModal isVisible={isVisible} onClose={onClose} onDismissed={runAcceptedAction}>
      <FadingView isVisible={isVisible}>
        <InterstitialContent ad={ad} content={content} onAccept={acceptAd} onClose={onClose} />
      </FadingView>
    </QueuedModal>
  );
}

function FadingView({
  isVisible,
  children,
}: {
  isVisible: boolean;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [isVisible, opacity]);
  return <Animated.View style={[styles.container, fadeStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
