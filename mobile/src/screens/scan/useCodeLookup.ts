import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';

// The camera reports a barcode for as long as it stays in view, also after a return from its product.
const REPEAT_INTERVAL_MS = 2500;

interface CodeLookup {
  isLookingUp: boolean;
  /** The last code that matched nothing. */
  unmatchedCode: string | null;
  /** Opens the product with `code`. */
  lookUpCode(code: string): Promise<void>;
  /** Looks up a camera reading, unless it repeats a recent one. */
  handleBarcode(code: string): void;
  clearUnmatchedCode(): void;
}

export function useCodeLookup(): CodeLookup {
  const {catalogueSync, toasts} = useServices();
  const navigation = useAppNavigation();
  const [isLookingUp, setIsLookingUp] = useState(false);
  const [unmatchedCode, setUnmatchedCode] = useState<string | null>(null);
  const lookupIdRef = useRef(0);
  // A box often carries several barcodes, which the camera reports in turn.
  const readingTimesRef = useRef(new Map<string, number>());

  useFocusEffect(
    useCallback(() => {
      const readingTimes = readingTimesRef.current;
      readingTimes.forEach((_atMs, code) => readingTimes.set(code, Date.now()));
      return () => setUnmatchedCode(null);
    }, []),
  );

  async function lookUpCode(code: string): Promise<void> {
    const lookupId = ++lookupIdRef.current;
    const isLatest = (): boolean => lookupId === lookupIdRef.current;
    setIsLookingUp(true);
    setUnmatchedCode(null);
    try {
      const product = await catalogueSync.lookUpCode(code);
      if (product && navigation.isFocused()) {
        navigation.push('ProductDetail', {productId: product.id});
      } else if (isLatest() && navigation.isFocused()) {
        setUnmatchedCode(code);
      }
    } catch (error) {
      toasts.showError(error, () => lookUpCode(code));
    }
    if (isLatest()) {
      setIsLookingUp(false);
    }
  }

  function handleBarcode(code: string): void {
    const readingTimes = readingTimesRef.current;
    const nowMs = Date.now();
    for (const [readCode, atMs] of readingTimes) {
      if (nowMs - atMs > REPEAT_INTERVAL_MS) {
        readingTimes.delete(readCode);
      }
    }
    if (!readingTimes.has(code)) {
      void lookUpCode(code);
    }
    readingTimes.set(code, nowMs);
  }

  return {
    isLookingUp,
    unmatchedCode,
    lookUpCode,
    handleBarcode,
    clearUnmatchedCode: () => setUnmatchedCode(null),
  };
}
