import {useRef, type ReactElement} from 'react';
import {Platform} from 'react-native';
import type {HtmlViewProps} from '../../viewPorts';
import {classifyNavigation} from '../conversions/htmlNavigation';
import {RestrictedWebView} from './RestrictedWebView';

export function HtmlView({
  html,
  baseUrl,
  title,
  onLinkPress,
  onError,
}: HtmlViewProps): ReactElement {
  const loadedHtmlRef = useRef<string | null>(null);
  return (
    <RestrictedWebView
      source={{html, baseUrl}}
      accessibilityLabel={title}
      onLoad={() => {
        loadedHtmlRef.current = html;
      }}
      onShouldStartLoadWithRequest={request => {
        const action = classifyNavigation(request, {
          baseUrl,
          isLoaded: loadedHtmlRef.current === html,
          operatingSystem: Platform.OS,
        });
        if (action === 'link') {
          onLinkPress(request.url);
        }
        return action === 'load';
      }}
      onFailure={onError}
    />
  );
}
