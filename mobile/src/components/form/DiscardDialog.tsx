import type {ReactNode} from 'react';
import {ConfirmDialog, type ConfirmDialogProps} from '../ConfirmDialog';

/** Asks before a form with typed text closes. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onConfirm' | 'onClose'>,
): ReactNode {
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      icon="pencil-off-outline"
      title="Discard what you typed?"
      message="It hasn’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
