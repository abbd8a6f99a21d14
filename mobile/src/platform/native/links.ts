import {Linking, Share} from 'react-native';
import type {LinkOpener} from '../devicePorts';

export const links: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareLink({message, url}) {
    // Android ignores the separate `url` field.
    await Share.share({message: `${message}\n${url}`});
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onIncomingUrl(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
