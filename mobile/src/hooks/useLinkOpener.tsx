import {useCallback, useState, type ReactNode} from 'react';
import {LinkFallbackSheet} from '../components/LinkFallbackSheet';
import {usePlatform} from '../context/ServicesContext';
import type {ExternalLink} from '../utils/externalLinks';

/** Returns a function that opens a link in another app, and the sheet to render for when none can. */
export function useLinkOpener(): [(link: ExternalLink) => void, ReactNode] {
  const {links} = usePlatform();
  const [failedLink, setFailedLink] = useState<ExternalLink | null>(null);
  return [
    useCallback(
      link => links.openUrl(link.url).catch(() => setFailedLink(link)),
      [links],
    ),
    failedLink && (
      <LinkFallbackSheet
        link={failedLink}
        onClose={() => setFailedLink(null)}
      />
    ),
  ];
}
