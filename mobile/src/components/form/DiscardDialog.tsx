import type {ReactNode} from 'react';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ConfirmDialog, type ConfirmDialogProps} from '../ConfirmDialog';

const WORDING = {
  icon: 'pencil-off-outline',
  title: 'Discard what you typed?',
  message: 'It hasn’t been saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
} as const;

/** Asks before a form with typed text closes. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onConfirm' | 'onClose'>,
): ReactNode {
  return <ConfirmDialog {...props} {...WORDING} isDestructive />;
}

/** Asks the question of DiscardDialog in the footer of a Sheet, which cannot contain a dialog. */
export function DiscardFooter({
  onConfirm,
  onClose,
}: Pick<ConfirmDialogProps, 'onConfirm' | 'onClose'>): ReactNode {
  const {icon, title, message, confirmLabel, cancelLabel} = WORDING;
  return (
    <>
      <Banner icon={icon} tone="warning" message={`${title} ${message}`} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
}
