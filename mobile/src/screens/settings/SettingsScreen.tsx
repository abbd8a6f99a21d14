import type {ReactNode} from 'react';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {AccountSettings} from './components/AccountSettings';
import {AppSettings} from './components/AppSettings';
import {ClearActions} from './components/ClearActions';
import {DataSettings} from './components/DataSettings';
import {ThemeSettings} from './components/ThemeSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <AccountSettings />
        <DataSettings />
        <ClearActions />
        <ThemeSettings />
        <AppSettings />
      </ScreenScrollView>
    </Screen>
  );
}
