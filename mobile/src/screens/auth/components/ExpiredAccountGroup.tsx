import {useState, type ReactNode} from 'react';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {SignOutDialog} from '../../../components/SignOutDialog';

/** Removes the hidden data of an expired session, which needs no password. */
export function ExpiredAccountGroup({email}: {email: string}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup label="Not you?">
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out of this phone"
          subtitle={email}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <SignOutDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
