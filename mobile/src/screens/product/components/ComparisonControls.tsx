import type {ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {IconButton} from '../../../components/IconButton';
import {selectComparedIds} from '../../../features/browsing/browsingSlice';
import {toggleComparison} from '../../../features/browsing/browsingThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';

export function CompareButton({productId}: {productId: string}): ReactNode {
  const dispatch = useAppDispatch();
  const isCompared = useAppSelector(selectComparedIds).includes(productId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isCompared}
      label="Add to comparison"
      icon="compare-horizontal"
      color={isCompared ? 'primaryText' : 'textPrimary'}
      onPress={() => dispatch(toggleComparison(productId))}
    />
  );
}

/** Leads to Compare while `productId` is in the comparison. */
export function ComparisonBanner({productId}: {productId: string}): ReactNode {
  const navigation = useAppNavigation();
  const comparedIds = useAppSelector(selectComparedIds);
  if (!comparedIds.includes(productId)) {
    return null;
  }
  return comparedIds.length === 1 ? (
    <Banner
      icon="compare-horizontal"
      message="Added. Now pick another product to compare."
    />
  ) : (
    <Banner
      icon="compare-horizontal"
      message={`${comparedIds.length} products in your comparison`}
      action={{
        label: 'Compare',
        onPress: () => navigation.navigate('Compare', undefined, {pop: true}),
      }}
    />
  );
}
