import './systemUi.css';
import {useEffect, useState, type ReactElement} from 'react';
import type {ConnectionType} from '../../../mobile/src/platform';
import type {ListenerSet} from '../../fakes/ListenerSet';
import {linkNotices} from '../adapters/links';
import {localNotifications} from '../adapters/localNotifications';
import {activateApp, pressNotification} from '../device/appLifecycle';
import {useDeviceState} from '../device/deviceStore';
import appIconUrl from '../favicon.svg';
import {Glyph, type GlyphName} from '../Glyph';
import {PermissionDialog} from './PermissionDialog';

const NOTICE_DURATION_MS = 6000;
const STATUS_GLYPHS: Record<ConnectionType, GlyphName[]> = {
  wifi: ['signal-cellular-3', 'wifi', 'battery'],
  cellular: ['signal-cellular-3', 'signal-5g', 'battery'],
  offline: ['airplane', 'battery'],
};

/** Returns the latest value of `source` for NOTICE_DURATION_MS, and null after that. */
function useTransientValue<Value>(source: ListenerSet<Value>): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => source.subscribe(setValue), [source]);
  useEffect(() => {
    const timer = setTimeout(() => setValue(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value;
}

/** What the operating system draws over the app. */
export function SystemUi(): ReactElement {
  const {appState, connectionType, notifications} = useDeviceState();
  const latestMessage = useTransientValue(localNotifications.banners);
  const banner = notifications.find(({id}) => id === latestMessage?.id);
  const linkNotice = useTransientValue(linkNotices);

  return (
    <>
      {appState !== 'active' && (
        <div className="launcher">
          <button onClick={() => activateApp({})}>
            <img src={appIconUrl} alt="" />
            Voltagora
          </button>
        </div>
      )}
      <PermissionDialog />
      <div className="status-bar" aria-hidden>
        {STATUS_GLYPHS[connectionType].map(name => (
          <Glyph key={name} name={name} />
        ))}
      </div>
      <div className="home-bar" />
      {/* CSS draws the text of both notices, so a test's text locator matches only the app. */}
      {banner && (
        <button
          className="notification-banner"
          data-testid="notification-banner"
          onClick={() => pressNotification(banner.id)}>
          <img src={appIconUrl} alt="" />
          <strong data-text={banner.title} />
          <span data-text={banner.body} />
        </button>
      )}
      {linkNotice && (
        <div className="link-notice" data-text={linkNotice.text} />
      )}
    </>
  );
}
