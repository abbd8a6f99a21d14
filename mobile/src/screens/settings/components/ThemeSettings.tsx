import type {ReactNode} from 'react';
import {RadioRow, RowGroup} from '../../../components/ListRow';
import {
  selectSettings,
  settingsChanged,
} from '../../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';

const THEME_OPTIONS = [
  {theme: 'system', icon: 'theme-light-dark', title: 'Match my phone'},
  {theme: 'light', icon: 'white-balance-sunny', title: 'Light'},
  {theme: 'dark', icon: 'weather-night', title: 'Dark'},
] as const;

export function ThemeSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector(state => selectSettings(state).theme);
  return (
    <RowGroup label="Theme" role="radiogroup">
      {THEME_OPTIONS.map(({theme, ...rowProps}) => (
        <RadioRow
          key={theme}
          {...rowProps}
          isSelected={theme === currentTheme}
          onPress={() => dispatch(settingsChanged({theme}))}
        />
      ))}
    </RowGroup>
  );
}
