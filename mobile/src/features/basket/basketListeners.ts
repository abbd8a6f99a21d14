import {isAnyOf} from '@reduxjs/toolkit';
import type {Basket} from '@voltagora/domain';
import {Mutex} from 'async-mutex';
import {v4 as createUuid} from 'uuid';
import {hasErrorCode} from '../../services/apiError';
import {UNTRACKED} from '../../services/baseApi';
import {basketApi} from '../../services/basketApi';
import {getErrorMessage} from '../../services/errorMessages';
import type {AppThunk, RootState, StartListening} from '../../store';
import {runAccountTask} from '../account/accountThunks';
import {
  selectIsForeground,
  serverSyncRequested,
} from '../lifecycle/lifecycleSlice';
import {listenForChange} from '../lifecycle/listenForChange';
import {orderPlaced} from '../orders/ordersSlice';
import type {PendingEdit} from './basketEdits';
import {selectIsBasketSynced} from './basketSelectors';
import {
  accountBasketReceived,
  accountLineEdited,
  basketSyncRequested,
  editRejected,
  editSent,
  guestLinesTransferred,
} from './basketSlice';

const {fetchBasket, mergeLines, putLine, deleteLine} = basketApi.endpoints;

function selectNextEdit(state: RootState): PendingEdit | undefined {
  return selectIsBasketSynced(state) ? state.basket.pendingEdits[0] : undefined;
}

function sendEditRequest(edit: PendingEdit): AppThunk<Promise<Basket>> {
  return dispatch => {
    if (edit.type === 'merge') {
      const merge = {idempotencyKey: edit.id, lines: edit.lines};
      return dispatch(mergeLines.initiate(merge, UNTRACKED)).unwrap();
    }
    if (edit.type === 'remove') {
      return dispatch(deleteLine.initiate(edit.productId, UNTRACKED)).unwrap();
    }
    const {id, type, ...line} = edit;
    return dispatch(
      putLine.initiate({...line, existingOnly: type === 'update'}, UNTRACKED),
    ).unwrap();
  };
}

// Rejects, and leaves `edit` queued, unless the server applies it or can never apply it.
function sendEdit(edit: PendingEdit): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {toasts}) => {
    dispatch(editSent(edit));
    try {
      const basket = await dispatch(sendEditRequest(edit));
      dispatch(accountBasketReceived({basket, editId: edit.id}));
    } catch (error) {
      if (
        !hasErrorCode(
          error,
          'validation_failed',
          'not_found',
          'basket_limit_reached',
        )
      ) {
        throw error;
      }
      dispatch(editRejected(edit.id));
      toasts.showToast({type: 'error', message: getErrorMessage(error)});
    }
  };
}

// Reads the basket only while the queue is empty: a basket that already contains
// an unacknowledged merge would display its quantities twice.
function syncBasket(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushState}) => {
    if (selectIsBasketSynced(getState()) && !selectNextEdit(getState())) {
      const basket = await dispatch(
        fetchBasket.initiate(undefined, UNTRACKED),
      ).unwrap();
      dispatch(accountBasketReceived({basket}));
    }
    for (
      let edit = selectNextEdit(getState());
      edit;
      edit = selectNextEdit(getState())
    ) {
      // A merge whose key is not stored would be repeated under a new key after a relaunch.
      if (edit.type === 'merge' && !(await flushState())) {
        return;
      }
      if (edit.id === selectNextEdit(getState())?.id) {
        await dispatch(sendEdit(edit));
      }
    }
  };
}

export function addBasketListeners(startListening: StartListening): void {
  listenForChange(
    startListening,
    selectIsBasketSynced,
    (isSynced, {dispatch, getState}) => {
      if (isSynced && getState().basket.guestLines.length > 0) {
        dispatch(guestLinesTransferred(createUuid()));
      }
      if (isSynced && selectIsForeground(getState())) {
        dispatch(basketSyncRequested());
      }
    },
  );

  const syncMutex = new Mutex();
  let isSyncQueued = false;
  startListening({
    matcher: isAnyOf(
      serverSyncRequested,
      basketSyncRequested,
      accountLineEdited,
      editRejected,
      orderPlaced,
    ),
    // One sync runs at a time, and all triggers during it share the next one.
    effect: (_action, {dispatch}) =>
      dispatch(
        runAccountTask(async () => {
          if (!isSyncQueued) {
            isSyncQueued = true;
            await syncMutex.runExclusive(() => {
              isSyncQueued = false;
              return dispatch(syncBasket());
            });
          }
        }),
      ),
  });
}
