import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

// TODO: not built yet.
export function StoresScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Stores" />
    </Screen>
  );
}
