import {createRef, useSyncExternalStore, type ReactElement} from 'react';
import type {DeviceControls} from '../device/DeviceControls';

// The screen, its bezel and the margin around them.
const STAGE_HEIGHT = 844 + 2 * 11 + 2 * 20;

const frameRef = createRef<HTMLIFrameElement>();

export function getDevice(): DeviceControls {
  const device = frameRef.current?.contentWindow?.voltagoraDevice;
  if (!device) {
    throw new Error('The app is still starting. Try again in a moment.');
  }
  return device;
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function PhoneFrame(): ReactElement {
  const scale = useSyncExternalStore(subscribeToResize, () =>
    Math.min(1, window.innerHeight / STAGE_HEIGHT),
  );
  return (
    <div className="stage" style={{height: STAGE_HEIGHT * scale}}>
      <div
        className="phone"
        style={{transform: `translate(-50%, -50%) scale(${scale})`}}>
        <iframe ref={frameRef} title="Voltagora app" src="/app.html" />
      </div>
    </div>
  );
}
