import type {ReactElement, Ref} from 'react';
import {WebView, type WebViewProps} from 'react-native-webview';

// The library passes a URL outside this list to Linking without asking the app.
const ALL_ORIGINS = ['*'];

interface RestrictedWebViewProps extends WebViewProps {
  ref?: Ref<WebView>;
  onShouldStartLoadWithRequest: NonNullable<
    WebViewProps['onShouldStartLoadWithRequest']
  >;
  /** Called for a failed load and for a terminated renderer process. */
  onFailure(): void;
}

/** A web view without scripts or windows, whose every navigation the caller decides. */
export function RestrictedWebView({
  onFailure,
  ...props
}: RestrictedWebViewProps): ReactElement {
  const handleFailure = (): void => onFailure();
  return (
    <WebView
      originWhitelist={ALL_ORIGINS}
      javaScriptEnabled={false}
      thirdPartyCookiesEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onError={handleFailure}
      onHttpError={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
      {...props}
    />
  );
}
