import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type {ReactElement} from 'react';

export type GlyphName = keyof typeof glyphMap;

function getGlyphCharacter(name: GlyphName): string {
  return String.fromCodePoint(glyphMap[name]);
}

/** A decorative icon for the parts of the preview that are plain HTML. */
export function Glyph({name}: {name: GlyphName}): ReactElement {
  return (
    <span aria-hidden className="glyph" data-glyph={getGlyphCharacter(name)} />
  );
}
