import {
  isOrderable,
  MAX_BASKET_LINE_COUNT,
  MAX_LINE_QTY,
  type BasketLine,
  type Order,
} from '@voltagora/domain';
import type {PricedProduct} from '../../catalogue/types';
import {ERROR_MESSAGES} from '../../services/errorMessages';
import type {Toast} from '../../services/toasts';
import type {AppThunk} from '../../store';
import {findByProductId} from '../../utils/findByProductId';
import {formatCount} from '../../utils/formatting';
import {routeRequested} from '../lifecycle/lifecycleSlice';
import type {LineEdit} from './basketEdits';
import {
  countItems,
  selectAccountLines,
  selectBasketLines,
  selectBasketQty,
  selectIsBasketSynced,
  selectOwnsAccountBasket,
} from './basketSelectors';
import {
  accountLineEdited,
  accountLinesCleared,
  guestLineEdited,
  guestLinesCleared,
} from './basketSlice';

const QTY_LIMIT_MESSAGE = `You can add up to ${MAX_LINE_QTY} of each product.`;

function editLine(edit: LineEdit): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const isAccountLine =
      findByProductId(selectAccountLines(state), edit.productId) !==
        undefined ||
      (selectIsBasketSynced(state) &&
        !findByProductId(state.basket.guestLines, edit.productId));
    dispatch(isAccountLine ? accountLineEdited(edit) : guestLineEdited(edit));
  };
}

// Returns the part of `line.qty` that the basket's limits allowed.
function addLine(line: BasketLine): AppThunk<number> {
  return (dispatch, getState) => {
    const currentQty = selectBasketQty(getState(), line.productId);
    const hasCapacity =
      currentQty > 0 ||
      selectBasketLines(getState()).length < MAX_BASKET_LINE_COUNT;
    const addedQty = hasCapacity
      ? Math.min(line.qty, MAX_LINE_QTY - currentQty)
      : 0;
    if (addedQty > 0) {
      dispatch(editLine({...line, type: 'add', qty: currentQty + addedQty}));
    }
    return addedQty;
  };
}

function addProduct(product: PricedProduct, qty: number): AppThunk<number> {
  return addLine({
    productId: product.id,
    qty,
    priceAtAddCents: product.effectivePrice.priceCents,
  });
}

function showBasketToast(type: Toast['type'], message: string): AppThunk {
  return (dispatch, _getState, {toasts}) =>
    toasts.showToast({
      type,
      message,
      action: {
        label: 'View basket',
        onPress: () =>
          dispatch(
            routeRequested({
              name: 'Tabs',
              params: {
                screen: 'BasketTab',
                params: {screen: 'Basket', pop: true},
              },
            }),
          ),
      },
    });
}

/** Adds as much of `qty` as the limits allow, and reports the result in a toast. */
export function addToBasket(product: PricedProduct, qty: number): AppThunk {
  return (dispatch, getState, {toasts}) => {
    if (!isOrderable(product)) {
      toasts.showToast({
        type: 'error',
        message: 'This product can’t be ordered online right now.',
      });
      return;
    }
    const addedQty = dispatch(addProduct(product, qty));
    if (addedQty === qty) {
      dispatch(showBasketToast('success', 'Added to your basket'));
    } else if (addedQty > 0) {
      dispatch(
        showBasketToast('info', `Added ${addedQty}. ${QTY_LIMIT_MESSAGE}`),
      );
    } else if (selectBasketQty(getState(), product.id) > 0) {
      dispatch(showBasketToast('error', QTY_LIMIT_MESSAGE));
    } else {
      dispatch(showBasketToast('error', ERROR_MESSAGES.basket_limit_reached));
    }
  };
}

/** Adds the orderable products of `order` at their current prices. Rejects when they cannot be read. */
export function addOrderToBasket({lines}: Order): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {catalogue, catalogueSync, toasts}) => {
    const productIds = lines.map(line => line.productId);
    await catalogueSync.refreshProducts(productIds);
    const products = (await catalogue.getProducts(productIds)).filter(
      isOrderable,
    );
    if (products.length === 0) {
      toasts.showToast({
        type: 'error',
        message: 'Nothing from this order is available online right now.',
      });
      return;
    }
    let addedCount = 0;
    for (const {productId, qty} of lines) {
      const product = products.find(({id}) => id === productId);
      addedCount += product ? dispatch(addProduct(product, qty)) : 0;
    }
    const itemCount = countItems(lines);
    const itemsLabel = formatCount(itemCount, 'item');
    const reason =
      products.length < lines.length
        ? 'Some aren’t available online right now.'
        : 'Your basket can’t hold the rest.';
    dispatch(
      addedCount === itemCount
        ? showBasketToast('success', `Added ${itemsLabel} to your basket`)
        : showBasketToast(
            'info',
            `Added ${addedCount} of ${itemsLabel}. ${reason}`,
          ),
    );
  };
}

export function changeLineQty(productId: string, qty: number): AppThunk {
  return (dispatch, getState) => {
    const line = findByProductId(selectBasketLines(getState()), productId);
    if (line) {
      dispatch(editLine({...line, type: 'update', qty}));
    }
  };
}

/** Removes the lines of `productIds`, and shows a toast that can undo it. */
export function removeFromBasket(productIds: readonly string[]): AppThunk {
  return (dispatch, getState, {toasts}) => {
    const lines = selectBasketLines(getState()).filter(line =>
      productIds.includes(line.productId),
    );
    // A repeated call must not replace the first call's Undo.
    if (lines.length === 0) {
      return;
    }
    lines.forEach(({productId}) =>
      dispatch(editLine({type: 'remove', productId})),
    );
    toasts.showToast({
      type: 'info',
      message: 'Removed from your basket',
      action: {
        label: 'Undo',
        onPress: () => lines.forEach(line => dispatch(addLine(line))),
      },
    });
  };
}

/** Empties the basket on this device, and sends nothing to the server. */
export function clearBasket(): AppThunk {
  return (dispatch, getState) => {
    dispatch(guestLinesCleared());
    if (selectOwnsAccountBasket(getState())) {
      dispatch(accountLinesCleared());
    }
  };
}
