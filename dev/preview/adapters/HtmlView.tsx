import {useMemo, type ReactElement, type SyntheticEvent} from 'react';
import type {HtmlViewProps} from '../../../mobile/src/platform';

function insertBaseUrl(html: string, baseUrl: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  page.head.prepend(Object.assign(page.createElement('base'), {href: baseUrl}));
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

/** Stays hidden until its links are intercepted. The sandbox disables scripts and forms. */
export function HtmlView({
  html,
  baseUrl,
  title,
  onLinkPress,
}: HtmlViewProps): ReactElement {
  const source = useMemo(() => insertBaseUrl(html, baseUrl), [html, baseUrl]);

  function interceptLinks(load: SyntheticEvent<HTMLIFrameElement>): void {
    load.currentTarget.contentDocument?.addEventListener('click', click => {
      const link = (click.target as Element).closest('a');
      if (link?.href) {
        click.preventDefault();
        onLinkPress(link.href);
      }
    });
    load.currentTarget.hidden = false;
  }

  return (
    <iframe
      hidden
      className="platform-view"
      title={title}
      sandbox="allow-same-origin"
      srcDoc={source}
      onLoad={interceptLinks}
    />
  );
}
