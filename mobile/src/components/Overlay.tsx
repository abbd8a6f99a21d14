import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type ModalProps,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {useOverlayQueue} from './overlayQueue';

interface OverlayProps {
  isVisible: boolean;
  /** The accessible name. */
  title: string;
  justifyContent: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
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

// iOS also animates the dismissal of an unmounted Modal, and drops a modal that is presented meanwhile.
function FadeInModal(props: ModalProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [isAnimated, setIsAnimated] = useState(!isMotionReduced);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated ? 'fade' : 'none'}
      onShow={() => Platform.OS === 'ios' && setIsAnimated(false)}
      {...props}
    />
  );
}

/**
 * A modal layer over a scrim. A press on the scrim or Android's back button calls `onClose`.
 * It is hidden while a deep link or a forced Sign In covers its screen. One overlay is
 * visible at a time, so overlays cannot be nested.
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
  const isShown = useOverlayQueue(useIsHostFocused() && isVisible);
  return (
    isShown && (
      <FadeInModal aria-label={title} onRequestClose={onClose}>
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
      </FadeInModal>
    )
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
