import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button, ahead of navigation, while `isEnabled` is true. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
