// Draws the file that the app hands over, since Android's WebView cannot show a PDF by itself.
// It says `ready`, takes `{type, base64, title}` as JSON, and answers `drawn` or `failed`.
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

// Sharp enough to zoom into, and small enough for a phone's memory.
const MAX_SIDE_PIXELS = 2000;
// Shrunk by more than this, thin strokes such as a decimal point drop out.
const OVERSAMPLING = 2;

const pages = document.querySelector('main');
const folder = name => new URL(`pdfjs/${name}/`, window.location.href).href;
const phone = window.ReactNativeWebView;
const tell = word => (phone ? phone.postMessage(word) : window.parent.postMessage(word, window.origin));

async function drawPage(page, label) {
  const { width, height } = page.getViewport({ scale: 1 });
  const wanted = (pages.clientWidth || window.screen.width) * window.devicePixelRatio * OVERSAMPLING;
  const scale = Math.min(wanted / width, MAX_SIDE_PIXELS / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height, role: 'img', ariaLabel: label });
  await page.render({ canvas, viewport }).promise;
  pages.append(canvas);
}

async function drawPdf({ base64, title }) {
  const pdf = await getDocument({
    data: Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
    isEvalSupported: false,
    wasmUrl: folder('wasm'),
    standardFontDataUrl: folder('standard_fonts'),
  }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    await drawPage(await pdf.getPage(number), `${title} ${number}/${pdf.numPages}`);
  }
  await pdf.destroy();
}

async function drawImage({ type, base64, title }) {
  const image = Object.assign(new Image(), { src: `data:${type};base64,${base64}`, alt: title });
  await image.decode();
  pages.append(image);
}

async function receive(event) {
  if (!phone && event.origin !== window.origin) return;
  try {
    const file = JSON.parse(event.data);
    pages.replaceChildren();
    await (file.type === 'application/pdf' ? drawPdf(file) : drawImage(file));
    tell('drawn');
  } catch {
    tell('failed');
  }
}

// Android delivers to the document; iOS and browsers deliver to the window.
window.addEventListener('message', receive);
document.addEventListener('message', receive);
tell('ready');
