import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {useTheme} from '../../../context/ThemeContext';

interface TaskRowProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle'
> {
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
  onPress(): void;
}

export function TaskRow({
  isBusy,
  onPress,
  ...rowProps
}: TaskRowProps): ReactNode {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        ) : undefined
      }
    />
  );
}
