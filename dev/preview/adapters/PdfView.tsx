import './PdfView.css';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {PdfViewProps} from '../../../mobile/src/platform';
import {PDF_FONTS_PATH} from '../../host/routes';
import {readFileBytes} from './fileSystem';

GlobalWorkerOptions.workerSrc = workerUrl;

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({scale: 2});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvas, viewport}).promise;
  // A canvas's fallback content is its accessible text.
  const {items} = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  return canvas;
}

async function renderPages(path: string): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({
    data: await readFileBytes(path),
    standardFontDataUrl: PDF_FONTS_PATH,
    useSystemFonts: false,
  });
  try {
    const pdf = await loadingTask.promise;
    return await Promise.all(
      Array.from({length: pdf.numPages}, async (_, pageIndex) =>
        renderPage(await pdf.getPage(pageIndex + 1)),
      ),
    );
  } finally {
    await loadingTask.destroy();
  }
}

export default function PdfView({
  path,
  title,
  onError,
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    renderPages(path).then(
      pages => container?.replaceChildren(...pages),
      () => reportError(),
    );
  }, [path]);

  return (
    <div
      key={path}
      ref={containerRef}
      role="document"
      aria-label={title}
      tabIndex={0}
      className="platform-view pdf"
    />
  );
}
