/* global document, window, IntersectionObserver */
// Runs in Android's WebView. AndroidPdfView.tsx describes the messages.

const MAX_CANVAS_PIXELS = 8_000_000;
const ZOOM_DEBOUNCE_MS = 200;

function reportFailure() {
  window.ReactNativeWebView.postMessage('error');
}

function resolvePdfJsUrl(path) {
  return new URL(`pdfjs/${path}`, document.baseURI).href;
}

/** A page's placeholder, which holds a canvas only while it is near the viewport. */
class PageView {
  constructor(page, pageCount) {
    this.page = page;
    this.size = page.getViewport({scale: 1});
    this.renderTask = null;
    this.scale = null;
    this.element = document.createElement('section');
    this.element.ariaLabel = `Page ${page.pageNumber} of ${pageCount}`;
    this.element.style.aspectRatio = `${this.size.width} / ${this.size.height}`;
  }

  calculateScale() {
    const {width, height} = this.size;
    const pixelWidth =
      this.element.clientWidth *
      window.devicePixelRatio *
      window.visualViewport.scale;
    return Math.min(
      pixelWidth / width,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
  }

  async renderCanvas() {
    const scale = this.calculateScale();
    if (scale === this.scale) {
      return;
    }
    this.scale = scale;
    this.renderTask?.cancel();
    const viewport = this.page.getViewport({scale});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const renderTask = this.page.render({canvas, viewport});
    this.renderTask = renderTask;
    try {
      const [{items}] = await Promise.all([
        this.page.getTextContent(),
        renderTask.promise,
      ]);
      if (this.renderTask === renderTask) {
        // Screen readers announce the fallback content of a canvas.
        canvas.textContent = items.map(item => item.str).join(' ');
        this.element.replaceChildren(canvas);
      }
    } catch (error) {
      if (error.name !== 'RenderingCancelledException') {
        reportFailure();
      }
    }
  }

  releaseCanvas() {
    this.renderTask?.cancel();
    this.renderTask = null;
    this.scale = null;
    this.element.replaceChildren();
    this.page.cleanup();
  }
}

const nearbyViews = new Set();

function observeVisibility(view) {
  const observer = new IntersectionObserver(
    entries => {
      if (entries.at(-1).isIntersecting) {
        nearbyViews.add(view);
        view.renderCanvas();
      } else {
        nearbyViews.delete(view);
        view.releaseCanvas();
      }
    },
    {rootMargin: '50% 0px'},
  );
  observer.observe(view.element);
}

/** The WebView performs the pinch zoom; the pages are then redrawn at the new resolution. */
function observeZoom() {
  let debounceTimer;
  window.visualViewport.addEventListener('resize', () => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(
      () => nearbyViews.forEach(view => view.renderCanvas()),
      ZOOM_DEBOUNCE_MS,
    );
  });
}

async function showDocument(pdfJs, base64) {
  const pdf = await pdfJs.getDocument({
    data: window.atob(base64),
    standardFontDataUrl: resolvePdfJsUrl('standard_fonts/'),
    wasmUrl: resolvePdfJsUrl('wasm/'),
    isEvalSupported: false,
  }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const view = new PageView(await pdf.getPage(pageNumber), pdf.numPages);
    document.body.append(view.element);
    observeVisibility(view);
  }
}

async function startViewer() {
  // A dynamic import lets a WebView that is too old for pdf.js report the failure.
  const pdfJs = await import(resolvePdfJsUrl('legacy/build/pdf.min.js'));
  pdfJs.GlobalWorkerOptions.workerSrc = resolvePdfJsUrl(
    'legacy/build/pdf.worker.min.js',
  );
  // On Android, react-native-webview dispatches messages on document, not on window.
  document.addEventListener(
    'message',
    event => showDocument(pdfJs, event.data).catch(reportFailure),
    {once: true},
  );
  observeZoom();
  window.ReactNativeWebView.postMessage('ready');
}

startViewer().catch(reportFailure);
