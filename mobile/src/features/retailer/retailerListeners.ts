import type {StartListening} from '../../store';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';
import {runSilently} from '../lifecycle/runSilently';
import {fetchRetailer} from './retailerThunks';

export function addRetailerListeners(startListening: StartListening): void {
  startListening({
    actionCreator: serverSyncRequested,
    effect: (_action, {dispatch}) => dispatch(runSilently(fetchRetailer())),
  });
}
