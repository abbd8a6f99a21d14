import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';
import {AppText} from '../../components/AppText';
import {ChipRow} from '../../components/Chip';
import {ProductImage} from '../../components/product/ProductImage';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useProducts} from '../../hooks/useProducts';
import type {ScreenProps} from '../../navigation/routes';
import {BLOCK_GAP, RADII} from '../../theme';

export function GalleryScreen({route}: ScreenProps<'Gallery'>): ReactNode {
  const {productId, imageIndex: initialIndex} = route.params;
  const {colors} = useTheme();
  const imageUrls =
    useProducts([productId]).data?.get(productId)?.imageUrls ?? [];
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const galleryRef = useRef<GalleryRefType>(null);

  return (
    <Screen>
      <ScreenHeader
        title={
          imageUrls.length > 0 &&
          `Picture ${activeIndex + 1} of ${imageUrls.length}`
        }
      />
      <View
        onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}
        style={[styles.frame, {backgroundColor: colors.imageBackground}]}>
        {frame && imageUrls.length > 0 && (
          <Gallery
            ref={galleryRef}
            data={imageUrls}
            initialIndex={initialIndex}
            maxScale={4}
            onIndexChange={setActiveIndex}
            renderItem={url => (
              <ProductImage
                url={url}
                size="detail"
                style={{width: frame.width, height: frame.height}}
              />
            )}
          />
        )}
      </View>
      <View style={styles.controls}>
        <ChipRow>
          {imageUrls.map((url, index) => (
            <Touchable
              key={index}
              aria-label={`Show picture ${index + 1}`}
              onPress={() => galleryRef.current?.setIndex(index)}
              style={[
                styles.thumbnail,
                {
                  borderColor:
                    index === activeIndex ? colors.accent : colors.border,
                },
              ]}>
              <ProductImage url={url} style={styles.thumbnailImage} />
            </Touchable>
          ))}
        </ChipRow>
        <AppText variant="caption" color="textSecondary" align="center">
          Pinch or double-tap to zoom
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  controls: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: BLOCK_GAP,
    paddingVertical: BLOCK_GAP,
  },
  thumbnail: {padding: 2, borderWidth: 2, borderRadius: RADII.card},
  thumbnailImage: {width: 56, height: 56},
});
