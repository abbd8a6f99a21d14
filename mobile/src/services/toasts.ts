import type {CrashReporter, Unsubscribe} from '../platform';
import {createEmitter} from '../utils/emitter';
import {ApiError, hasErrorCode, isTransientError} from './apiError';
import {getErrorMessage} from './errorMessages';

export interface Toast {
  type: 'success' | 'info' | 'error';
  message: string;
  action?: {label: string; onPress(): void};
}

export interface Toasts {
  /** Replaces the current toast. */
  showToast(toast: Toast): void;
  /** Shows the message for `error`, with a Retry button when `onRetry` can succeed. */
  showError(error: unknown, onRetry: () => unknown): void;
  /** Clears `toast` unless a newer one has replaced it. */
  dismissToast(toast: Toast): void;
  /** Clears the current toast, such as the error of an attempt that is being repeated. */
  clearToast(): void;
  getCurrentToast(): Toast | null;
  subscribe(listener: () => void): Unsubscribe;
}

export function createToasts(crashReporter: CrashReporter): Toasts {
  const changes = createEmitter();
  let currentToast: Toast | null = null;
  // Calls that fail while the retry toast is visible share its button.
  let retryCallbacks: (() => unknown)[] = [];

  function setToast(
    toast: Toast | null,
    callbacks: (() => unknown)[] = [],
  ): void {
    currentToast = toast;
    retryCallbacks = callbacks;
    changes.emit();
  }

  function showRetryToast(message: string, onRetry: () => unknown): void {
    if (retryCallbacks.length > 0) {
      retryCallbacks.push(onRetry);
      return;
    }
    const callbacks = [onRetry];
    setToast(
      {
        type: 'error',
        message,
        action: {
          label: 'Retry',
          onPress: () => new Set(callbacks).forEach(callback => callback()),
        },
      },
      callbacks,
    );
  }

  return {
    showToast: toast => setToast(toast),
    showError: (error, onRetry) => {
      const isUnexpected = !(error instanceof ApiError);
      if (isUnexpected) {
        crashReporter.reportError(error);
      }
      if (isUnexpected || isTransientError(error)) {
        showRetryToast(getErrorMessage(error), onRetry);
      } else if (!hasErrorCode(error, 'cancelled', 'unauthorized')) {
        setToast({type: 'error', message: getErrorMessage(error)});
      }
    },
    dismissToast: toast => {
      if (toast === currentToast) {
        setToast(null);
      }
    },
    clearToast: () => setToast(null),
    getCurrentToast: () => currentToast,
    subscribe: changes.subscribe,
  };
}
