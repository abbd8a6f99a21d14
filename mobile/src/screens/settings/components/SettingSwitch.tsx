import type {ReactNode} from 'react';
import type {ListRowProps} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  selectSettings,
  settingsChanged,
} from '../../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';

interface SettingSwitchProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle'
> {
  /** A setting whose effect comes from its feature's listeners. */
  name: 'autoSignIn' | 'basketTransfer' | 'mobileDataSync' | 'shakeEnabled';
}

export function SettingSwitch({
  name,
  ...rowProps
}: SettingSwitchProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectSettings(state)[name]);
  return (
    <SwitchRow
      {...rowProps}
      isOn={isOn}
      onChange={value => dispatch(settingsChanged({[name]: value}))}
    />
  );
}
