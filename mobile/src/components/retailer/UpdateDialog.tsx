import {useState, type ReactNode} from 'react';
import {useAppUpdate} from '../../hooks/useAppUpdate';
import {useLinkOpener} from '../../hooks/useLinkOpener';
import {createWebLink} from '../../utils/externalLinks';
import {ConfirmDialog, type ConfirmDialogProps} from '../ConfirmDialog';

/** Leads to the app's store page. Renders nothing while the installed version is current. */
export function UpdateDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onClose'>,
): ReactNode {
  const update = useAppUpdate();
  const [openLink, fallbackSheet] = useLinkOpener();
  return (
    update && (
      <>
        <ConfirmDialog
          {...props}
          icon="cellphone-arrow-down"
          title={
            update.isRequired ? 'Please update Voltagora' : 'Update available'
          }
          message={
            update.isRequired
              ? `This version is no longer supported, so prices and ordering may stop working. Version ${update.version} is ready to install.`
              : `Version ${update.version} is ready to install. Your basket, favourites and price alerts stay as they are.`
          }
          confirmLabel="Update now"
          cancelLabel="Not now"
          onConfirm={() => openLink(createWebLink(update.storeUrl))}
        />
        {fallbackSheet}
      </>
    )
  );
}

/** Appears once in each launch below the minimum version. It can be closed, since the stored catalogue still works. */
export function RequiredUpdatePrompt(): ReactNode {
  const isRequired = useAppUpdate()?.isRequired ?? false;
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    <UpdateDialog
      isVisible={isRequired && !isDismissed}
      onClose={() => setIsDismissed(true)}
    />
  );
}
