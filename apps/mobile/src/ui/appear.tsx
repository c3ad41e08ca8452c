import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from "react-native";

/** Rises briefly into place, unless the user has asked for less motion. */
export function Appear({ style, ...props }: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(24));
  useEffect(() => {
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!mounted) return;
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : 160,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== "web",
      }).start();
    });
    return () => {
      mounted = false;
    };
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
