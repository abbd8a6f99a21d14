import type {PlatformOSType} from 'react-native';

interface NavigationRequest {
  url: string;
  /** Reported on iOS only. */
  navigationType?: string;
}

interface DocumentState {
  baseUrl: string;
  isLoaded: boolean;
  operatingSystem: PlatformOSType;
}

/** `load` proceeds in the web view, `link` is passed to the app, and `block` is ignored. */
export function classifyNavigation(
  {url, navigationType}: NavigationRequest,
  {baseUrl, isLoaded, operatingSystem}: DocumentState,
): 'load' | 'link' | 'block' {
  if (url.startsWith(`${baseUrl}#`)) {
    return 'load';
  }
  // Only iOS asks about the load of the document itself.
  if (operatingSystem === 'android' || navigationType === 'click') {
    return 'link';
  }
  return !isLoaded && navigationType === 'other' ? 'load' : 'block';
}
