import {readFile} from '@dr.pogodin/react-native-fs';
import {useRef, type ReactElement} from 'react';
import type {WebView, WebViewMessageEvent} from 'react-native-webview';
import type {PdfViewProps} from '../../viewPorts';
import {resolvePath} from '../fileSystem';
import {RestrictedWebView} from './RestrictedWebView';

// The copyPdfViewer Gradle task assembles this directory from mobile/pdf-viewer and pdf.js.
const VIEWER_URL = 'file:///android_asset/pdf-viewer/index.html';

/**
 * The viewer page posts `ready`, receives the document as Base64, and posts `error` on
 * a failure. `allowFileAccess` stays off, so the page can read assets and no app data.
 */
export function AndroidPdfView({
  path,
  title,
  onError,
}: PdfViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  function handleMessage({nativeEvent}: WebViewMessageEvent): void {
    if (nativeEvent.data === 'ready') {
      readFile(resolvePath(path), 'base64').then(
        base64 => webViewRef.current?.postMessage(base64),
        () => onError(),
      );
    } else {
      onError();
    }
  }

  return (
    <RestrictedWebView
      key={path}
      ref={webViewRef}
      source={{uri: VIEWER_URL}}
      accessibilityLabel={title}
      javaScriptEnabled
      allowFileAccessFromFileURLs
      onMessage={handleMessage}
      onShouldStartLoadWithRequest={({url}) => url === VIEWER_URL}
      onFailure={onError}
    />
  );
}
