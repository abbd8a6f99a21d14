import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';

/** Returns a `refreshControl` whose spinner shows until `refreshData` settles. */
export function useRefreshControl(
  refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refreshData().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primaryText}
      colors={[colors.primary]}
    />
  );
}
