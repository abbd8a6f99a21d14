import './panel/layout.css';
import './panel/controls.css';
import {createRoot} from 'react-dom/client';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorToken,
} from '../../mobile/src/theme/colors';
import {getElement} from './getElement';
import {PreviewPage} from './panel/PreviewPage';

for (const token of Object.keys(LIGHT_COLORS) as ColorToken[]) {
  document.documentElement.style.setProperty(
    `--${token}`,
    `light-dark(${LIGHT_COLORS[token]}, ${DARK_COLORS[token]})`,
  );
}
createRoot(getElement('panel')).render(<PreviewPage />);
