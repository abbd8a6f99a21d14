import type {Coordinates, StoreType} from '@voltagora/domain';

// Each view fills its parent.

/** Mount only with the `camera` permission. The camera runs while the view is mounted. */
export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Reports EAN-13, EAN-8, UPC-A and Code128 values, repeatedly while one stays in view. */
  onBarcode(value: string): void;
  onError(): void;
}

export interface MapRegion extends Coordinates {
  /** Visible span in degrees. */
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  type: StoreType | 'cluster';
  /** Accessible name. */
  title: string;
  /** Number of stores; drawn on a cluster. */
  count: number;
  color: string;
  isSelected: boolean;
}

export interface MapViewProps {
  /** The map moves to this region whenever its identity changes. */
  targetRegion: MapRegion;
  markers: readonly MapMarker[];
  userPosition: Coordinates | null;
  isDark: boolean;
  onRegionChange(region: MapRegion): void;
  onMarkerPress(markerId: string): void;
  /** Called once the map has rendered; never called when it fails to load. */
  onLoad(): void;
}

/** Renders `html` with scripts disabled, and never navigates by itself. */
export interface HtmlViewProps {
  html: string;
  baseUrl: string;
  title: string;
  onLinkPress(url: string): void;
  onError(): void;
}

export interface PdfViewProps {
  /** A FileSystem path. */
  path: string;
  title: string;
  onError(): void;
}
