import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

// TODO: not built yet.
export function TermsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Terms of use" />
    </Screen>
  );
}
