import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Overlay} from './Overlay';

export interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called on cancel, and also before `onConfirm`. */
  onClose(): void;
  /** Further content or buttons, above the confirm button. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const {colors} = useTheme();
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Overlay
      isVisible={isVisible}
      title={title}
      justifyContent="center"
      onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, {backgroundColor: colors.surface}]}
        contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={56} isRound />
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
        <Button
          label={confirmLabel}
          variant={tone}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '86%',
    maxWidth: 380,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADII.dialog,
  },
  content: {gap: 8, padding: 20},
  summary: {alignItems: 'center', gap: 8, paddingTop: 4, paddingBottom: 12},
});
