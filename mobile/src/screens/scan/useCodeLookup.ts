import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {hasErrorCode} from '../../services/apiError';

// The camera reports a barcode for as long as it stays in view, also after a return from its product.
const REPEAT_INTERVAL_MS = 2500;

interface CodeLookup {
  isLookingUp: boolean;
  /** The last code that matched nothing. */
  unmatchedCode: string | null;
  /** Opens the product with `code`. */
  lookUpCode(code: string): Promise<void>;
  /** Looks up a camera reading, unless it repeats the previous one. */
  handleBarcode(code: string): void;
  clearUnmatchedCode(): void;
}

export function useCodeLookup(): CodeLookup {
  const {catalogueSync, toasts} = useServices();
  const navigation = useAppNavigation();
  const [isLookingUp, setIsLookingUp] = useState(false);
  const [unmatchedCode, setUnmatchedCode] = useState<string | null>(null);
  const lookupIdRef = useRef(0);
  const lastReadingRef = useRef({code: '', atMs: 0});

  useFocusEffect(
    useCallback(() => {
      lastReadingRef.current.atMs = Date.now();
      return () => setUnmatchedCode(null);
    }, []),
  );

  async function lookUpCode(code: string): Promise<void> {
    const lookupId = ++lookupIdRef.current;
    setIsLookingUp(true);
    setUnmatchedCode(null);
    const product = await catalogueSync
      .lookUpCode(code)
      .catch((error: unknown) => {
        // A code that the server refuses as malformed is simply not a product's.
        if (!hasErrorCode(error, 'validation_failed')) {
          toasts.showError(error, () => lookUpCode(code));
        }
        return null;
      });
    if (lookupId !== lookupIdRef.current) {
      return;
    }
    setIsLookingUp(false);
    if (!product) {
      setUnmatchedCode(code);
    } else if (navigation.isFocused()) {
      navigation.push('ProductDetail', {productId: product.id});
    }
  }

  function handleBarcode(code: string): void {
    const previousReading = lastReadingRef.current;
    const atMs = Date.now();
    lastReadingRef.current = {code, atMs};
    if (
      code !== previousReading.code ||
      atMs - previousReading.atMs > REPEAT_INTERVAL_MS
    ) {
      void lookUpCode(code);
    }
  }

  return {
    isLookingUp,
    unmatchedCode,
    lookUpCode,
    handleBarcode,
    clearUnmatchedCode: () => setUnmatchedCode(null),
  };
}
