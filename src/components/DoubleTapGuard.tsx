import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Absorbs touches just after it mounts. The second tap of a double tap on
 * "Save reading" would otherwise skip the pause or dismiss the result.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsActive(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
