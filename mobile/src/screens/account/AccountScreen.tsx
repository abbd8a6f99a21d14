import {useIsFocused} from '@react-navigation/native';
import type {User} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignInPrompt} from '../../components/SignInPrompt';
import {selectUser} from '../../features/account/accountSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {AccountOverlay, type AccountTask} from './components/AccountOverlay';
import {AccountSections} from './components/AccountSections';

export function AccountScreen(): ReactNode {
  const user = useAppSelector(selectUser);
  const isFocused = useIsFocused();
  const [overlay, setOverlay] = useState<{
    task: AccountTask;
    user: User;
  } | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Account" />
      {user ? (
        <AccountSections
          user={user}
          onStartTask={task => setOverlay({task, user})}
        />
      ) : (
        <SignInPrompt
          title="You’re signed out"
          message="Sign in to manage your details and saved addresses."
        />
      )}
      {/* A forced Sign In only hides a form, so its text is intact when the same customer returns. */}
      {overlay && (
        <AccountOverlay
          key={overlay.user.id}
          {...overlay}
          isVisible={isFocused && overlay.user.id === user?.id}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}
