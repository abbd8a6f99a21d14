import type {ReactElement} from 'react';
import type {PdfViewProps} from '../../viewPorts';
import {resolvePath} from '../fileSystem';
import {RestrictedWebView} from './RestrictedWebView';

/** WKWebView selects its PDF renderer by the `.pdf` extension of `path`. */
export function IosPdfView({path, title, onError}: PdfViewProps): ReactElement {
  const encodedPath = resolvePath(path)
    .split('/')
    .map(encodeURIComponent)
    .join('/');
  return (
    <RestrictedWebView
      source={{uri: `file://${encodedPath}`}}
      accessibilityLabel={title}
      onShouldStartLoadWithRequest={({url}) => url.startsWith('file://')}
      onFailure={onError}
    />
  );
}
