import {useEffect, useState, type ComponentProps, type ReactNode} from 'react';
import {Button} from '../../../components/Button';

const ACTIVATION_DELAY_MS = 400;

/** For a button that appears at the position of another: a double tap on that one cannot reach it. */
export function DelayedButton({
  disabled,
  ...buttonProps
}: ComponentProps<typeof Button>): ReactNode {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...buttonProps} disabled={disabled || !isActive} />;
}
