import {getImageVariantUrl, type ImageSize} from '@voltagora/domain';
import {Image} from 'expo-image';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {selectIsOffline} from '../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {RADII} from '../../theme';
import {Icon, type IconName} from '../Icon';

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
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: colors.imageBackground}, style]}>
      {url && failedAttemptKey !== attemptKey ? (
        <Image
          source={getImageVariantUrl(url, size)}
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          accessibilityLabel=""
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : url && size === 'detail' ? (
        // Offline, the list size is often cached when the detail size is not.
        <ProductImage
          url={url}
          contentFit={contentFit}
          fallbackIcon={fallbackIcon}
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
