import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';

interface OverlayProps {
  isVisible: boolean;
  /** The accessible name. */
  title: string;
  justifyContent: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

let visibleOverlayCount = 0;

export function hasVisibleOverlay(): boolean {
  return visibleOverlayCount > 0;
}

// Unlike `useIsFocused`, this also works outside the navigator, where it returns true.
function useIsHostFocused(): boolean {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    useCallback(
      listener => {
        const unsubscribeCallbacks = (['focus', 'blur'] as const).map(event =>
          navigation?.addListener(event, listener),
        );
        return () =>
          unsubscribeCallbacks.forEach(unsubscribe => unsubscribe?.());
      },
      [navigation],
    ),
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * A modal layer over a scrim. A press on the scrim or Android's back button calls `onClose`.
 * It is hidden while a deep link or a forced Sign In covers its screen.
 */
export function Overlay({
  isVisible,
  title,
  justifyContent,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isShown = useIsHostFocused() && isVisible;
  useEffect(() => {
    visibleOverlayCount += Number(isShown);
    return () => {
      visibleOverlayCount -= Number(isShown);
    };
  }, [isShown]);
  // Unmounting closes at once. iOS cannot present another modal or screen during a closing animation.
  return (
    isShown && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={onClose}>
        <GestureHandlerRootView
          style={[styles.fill, {backgroundColor: colors.scrim}]}>
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={onClose}
            style={[styles.fill, {justifyContent, paddingTop: insets.top}]}>
            <Pressable
              role="button"
              aria-label={`Close ${title}`}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </Modal>
    )
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
