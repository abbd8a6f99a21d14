import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import type {AppThunk} from '../store';
import {useAppDispatch} from './useAppStore';

/** Returns a function that dispatches `thunk` and shows the retry toast when it rejects, and whether it is running. */
export function useRetryableThunk(
  thunk: AppThunk<Promise<unknown>>,
): [() => Promise<void>, boolean] {
  const dispatch = useAppDispatch();
  const {toasts} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  async function runThunk(): Promise<void> {
    setIsRunning(true);
    await dispatch(thunk).catch(error => toasts.showError(error, runThunk));
    setIsRunning(false);
  }
  return [runThunk, isRunning];
}
