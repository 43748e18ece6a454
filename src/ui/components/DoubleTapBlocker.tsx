import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 350;

/**
 * Covers its parent for `BLOCK_DURATION_MS` after mounting, so that the second tap of a double tap
 * cannot press a control of the screen or sheet that the first tap opened.
 */
export function DoubleTapBlocker(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
