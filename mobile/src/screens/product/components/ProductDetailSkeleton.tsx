import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {BLOCK_GAP, PAGE_MARGIN, RADII} from '../../../theme';

export function ProductDetailSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={240} borderRadius={RADII.input} />
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock width="85%" height={24} />
      <SkeletonBlock width="40%" height={30} />
      <SkeletonBlock height={200} borderRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: BLOCK_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    overflow: 'hidden',
  },
});
