import {useState, type ReactNode} from 'react';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {UpdateDialog} from '../../../components/retailer/UpdateDialog';
import {SignOutDialog} from '../../../components/SignOutDialog';
import {useServices} from '../../../context/ServicesContext';
import {selectUser} from '../../../features/account/accountSlice';
import {findAppUpdate} from '../../../features/retailer/appUpdate';
import {fetchRetailer} from '../../../features/retailer/retailerThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useAppUpdate} from '../../../hooks/useAppUpdate';
import {useRetryableThunk} from '../../../hooks/useRetryableThunk';
import {SettingSwitch} from './SettingSwitch';
import {TaskRow} from './TaskRow';

function UpdateRow(): ReactNode {
  const {platform, toasts} = useServices();
  const update = useAppUpdate();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [checkForUpdate, isChecking] = useRetryableThunk(async dispatch => {
    const {appVersions} = await dispatch(fetchRetailer());
    if (findAppUpdate(appVersions, platform.config)) {
      setIsDialogVisible(true);
    } else {
      toasts.showToast({
        type: 'success',
        message: 'You have the latest version',
      });
    }
  });
  const versionText = `Version ${platform.config.appVersion}`;
  return (
    <>
      <TaskRow
        icon="cellphone-arrow-down"
        title="Check for updates"
        subtitle={
          update ? `${versionText} · ${update.version} is ready` : versionText
        }
        isBusy={isChecking}
        onPress={checkForUpdate}
      />
      <UpdateDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

function SessionRow(): ReactNode {
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return user ? (
    <>
      <ListRow
        icon="logout"
        tone="danger"
        title="Sign out"
        subtitle={user.email}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  ) : (
    <ListRow
      icon="account-outline"
      title="Sign in"
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

export function AppSettings(): ReactNode {
  return (
    <RowGroup label="App">
      <SettingSwitch
        name="shakeEnabled"
        icon="vibrate"
        title="Shake for offers"
        subtitle="A shake opens the Shaker"
      />
      <UpdateRow />
      <SessionRow />
    </RowGroup>
  );
}
