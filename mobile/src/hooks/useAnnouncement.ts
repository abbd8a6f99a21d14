import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Has VoiceOver speak `message` when it changes, unless another screen covers the caller's.
 * Other platforms read the element's live region, which iOS lacks.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && Platform.OS === 'ios' && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
