import {getImageVariantUrl, type ImageSize} from '@voltagora/domain';
import {Image} from 'expo-image';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {selectIsOffline} from '../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {RADII} from '../../theme';
import {Icon, type IconName} from '../Icon';

const SIZE_SEQUENCES: Record<ImageSize, readonly ImageSize[]> = {
  list: ['list', 'detail'],
  detail: ['detail', 'list'],
};

/** A style that keeps a wide product off the edges of a narrow frame. */
export const IMAGE_INSET = {borderWidth: 6, borderColor: 'transparent'};

interface ProductImageProps {
  url: string | null | undefined;
  size?: ImageSize;
  contentFit?: 'contain' | 'cover';
  /** Shown without a `url`, and when the image is neither reachable nor cached. */
  fallbackIcon?: IconName;
  /** Sets the dimensions. */
  style: StyleProp<ViewStyle>;
}

/** A decorative catalogue picture, cached on disk once it has been shown. */
export function ProductImage({
  url,
  size = 'list',
  contentFit = 'contain',
  fallbackIcon = 'package-variant-closed',
  style,
}: ProductImageProps): ReactNode {
  const {colors} = useTheme();
  // A failure holds for one URL and connection state, so the image loads again on reconnection.
  const attemptKey = `${useAppSelector(selectIsOffline)} ${url}`;
  const [failures, setFailures] = useState({attemptKey, count: 0});
  const failureCount = failures.attemptKey === attemptKey ? failures.count : 0;
  // Offline, the other size can be cached when the preferred one is not.
  const currentSize = SIZE_SEQUENCES[size][failureCount];
  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: colors.imageBackground}, style]}>
      {url && currentSize ? (
        <Image
          key={currentSize}
          source={getImageVariantUrl(url, currentSize)}
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          accessibilityLabel=""
          onError={() => setFailures({attemptKey, count: failureCount + 1})}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} size={32} color="onImage" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
});
