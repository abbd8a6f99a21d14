import {useEffect, useRef, useSyncExternalStore, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import type {Toast} from '../services/toasts';
import {MOTION_DURATION_MS, RADII, type Tone} from '../theme';
import {AdaptiveRow} from './AdaptiveRow';
import {LiveText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {TextButton} from './TextButton';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;
// Keeps the header's buttons usable under a toast.
const HEADER_HEIGHT = 58;

const APPEARANCES: Record<Toast['type'], {icon: IconName; tone: Tone}> = {
  success: {icon: 'check', tone: 'success'},
  info: {icon: 'information-outline', tone: 'primary'},
  error: {icon: 'alert-circle-outline', tone: 'danger'},
};

function useCurrentToast(): Toast | null {
  const {toasts} = useServices();
  return useSyncExternalStore(toasts.subscribe, toasts.getCurrentToast);
}

function ToastCard(): ReactNode {
  const {toasts} = useServices();
  const {colors} = useTheme();
  const toast = useCurrentToast();
  return (
    toast && (
      <View
        role="alert"
        style={[
          styles.card,
          {
            backgroundColor: colors.surface,
            borderColor: colors.inputBorder,
            boxShadow: `0 8px 24px ${colors.raisedShadow}`,
          },
        ]}>
        <IconTile {...APPEARANCES[toast.type]} size={32} />
        <AdaptiveRow>
          <LiveText variant="name" style={styles.message}>
            {toast.message}
          </LiveText>
          {toast.action && (
            <TextButton
              label={toast.action.label}
              onPress={() => {
                toasts.dismissToast(toast);
                toast.action?.onPress();
              }}
            />
          )}
        </AdaptiveRow>
      </View>
    )
  );
}

// Mounted while there is a toast, so a replacement changes the text without a second animation.
function ToastNotifier({toast}: {toast: Toast}): ReactNode {
  const {toasts} = useServices();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const notifierRef = useRef<NotifierRoot>(null);

  useEffect(() => {
    notifierRef.current?.showNotification({
      onStartHiding: () => {
        const swipedToast = toasts.getCurrentToast();
        return swipedToast && toasts.dismissToast(swipedToast);
      },
    });
  }, [toasts]);

  useEffect(() => {
    const timer = setTimeout(
      () => toasts.dismissToast(toast),
      toast.action || toast.type === 'error'
        ? ACTION_DURATION_MS
        : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <NotifierRoot
      ref={notifierRef}
      omitGlobalMethodsHookup
      Component={ToastCard}
      duration={0}
      hideOnPress={false}
      animationDuration={isMotionReduced ? 0 : MOTION_DURATION_MS}
      containerStyle={{top: insets.top + HEADER_HEIGHT}}
    />
  );
}

/** Displays the current toast of `AppServices.toasts`. */
export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  return toast && <ToastNotifier toast={toast} />;
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 520,
    minHeight: 56,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingRight: 16,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  message: {flexShrink: 1, paddingVertical: 12},
});
