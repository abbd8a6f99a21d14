import type {AppListenerApi, RootState, StartListening} from '../../store';

/** Runs `effect` after each action that changes the result of `selectValue`. */
export function listenForChange<Value>(
  startListening: StartListening,
  selectValue: (state: RootState) => Value,
  effect: (value: Value, listenerApi: AppListenerApi) => unknown,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectValue(state) !== selectValue(previousState),
    effect: async (_action, listenerApi) => {
      await effect(selectValue(listenerApi.getState()), listenerApi);
    },
  });
}
