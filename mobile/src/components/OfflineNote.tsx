import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../hooks/useAppStore';
import {Banner} from './Banner';

/** Shows `message` while the device is offline. A screen with catalogue prices uses OfflineBanner. */
export function OfflineNote(props: {
  message: string;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    useAppSelector(selectIsOffline) && (
      <Banner icon="cloud-off-outline" tone="warning" {...props} />
    )
  );
}
