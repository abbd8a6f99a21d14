import type {Product} from '@voltagora/domain';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {selectIsFavourite} from '../../features/favourites/favouritesSlice';
import {toggleFavourite} from '../../features/favourites/favouritesThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {IconButton} from '../IconButton';

const APPEARANCES = {
  header: {
    variant: 'outlined',
    idleColor: 'textPrimary',
    activeColor: 'dangerText',
  },
  row: {
    variant: 'plain',
    idleColor: 'textSecondary',
    activeColor: 'dangerText',
  },
  image: {variant: 'plain', idleColor: 'onImage', activeColor: 'discount'},
} as const;

interface FavouriteButtonProps {
  product: Product;
  placement: keyof typeof APPEARANCES;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({
  product,
  placement,
  style,
}: FavouriteButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state =>
    selectIsFavourite(state, product.id),
  );
  const {variant, idleColor, activeColor} = APPEARANCES[placement];
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={placement === 'header' ? 'Favourite' : `Favourite ${product.name}`}
      variant={variant}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? activeColor : idleColor}
      onPress={() => dispatch(toggleFavourite(product.id))}
      style={style}
    />
  );
}
