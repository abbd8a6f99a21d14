import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme';
import {AppText, LiveText} from './AppText';
import {Button, type ButtonAction} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {ScreenScrollView} from './Screen';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Content between the message and the actions, such as a ProgressBar. */
  children?: ReactNode;
}

/** Fills the body of a screen that has nothing to list, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={104} isRound />
      <LiveText role="heading" variant="title" align="center">
        {title}
      </LiveText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </ScreenScrollView>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({
  title = 'That didn’t load',
  message = 'Something went wrong on the way. Please try again.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingBottom: 32,
  },
  message: {maxWidth: 300},
  actions: {minWidth: 200, maxWidth: '100%', gap: 12, marginTop: 8},
});
