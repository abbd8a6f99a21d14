import type {LinkOpener} from '../../../mobile/src/platform';
import {ListenerSet} from '../../fakes/ListenerSet';
import {appendToLog, getDeviceState} from '../device/deviceStore';

export const incomingUrls = new ListenerSet<string>();
/** Describes each link that would have left the app. */
export const linkNotices = new ListenerSet<{text: string}>();

/** Records outgoing links and never opens them. */
export function createLinkOpener(initialUrl: string | null): LinkOpener {
  return {
    async openUrl(url) {
      if (!getDeviceState().canOpenUrls) {
        throw new Error(`no installed app can open url ${url}`);
      }
      appendToLog('openedUrls', url);
      linkNotices.emit({text: `A phone would open ${url}`});
    },
    async shareLink(content) {
      appendToLog('sharedLinks', content);
      linkNotices.emit({text: `A phone would share ${content.url}`});
    },
    getInitialUrl: async () => initialUrl,
    onIncomingUrl: listener => incomingUrls.subscribe(listener),
  };
}
