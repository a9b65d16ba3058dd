import { type PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import wasmUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { PdfViewProps } from '@/platform/pdfView';

const PAGE_SIDE_PIXELS = 3000;
const DOUBLE_CLICK_ZOOM = 4;

// Fetched at launch, so that documents open offline as they do on a phone.
const wasmBinary = fetch(wasmUrl).then(response => response.arrayBuffer());
let library: Promise<PDFiumLibrary> | undefined;

async function openDocument(uri: string): Promise<PDFiumDocument> {
  library ??= wasmBinary.then(binary => PDFiumLibrary.init({ wasmBinary: binary }));
  const content = await (await fetch(uri)).arrayBuffer();
  return (await library).loadDocument(new Uint8Array(content));
}

async function drawPage(pdfDocument: PDFiumDocument, pageIndex: number, canvas: HTMLCanvasElement): Promise<void> {
  const page = pdfDocument.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = PAGE_SIDE_PIXELS / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  Object.assign(canvas, { width, height });
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
}

/** PDFium on a canvas in place of react-native-pdf. A double click zooms in and out. */
export function CanvasPdfView({ ref, uri, initialPageIndex, onLoad, onError }: PdfViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [pdfDocument, setPdfDocument] = useState<PDFiumDocument | null>(null);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [zoom, setZoom] = useState(1);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ showPage: setPageIndex }));

  useEffect(() => {
    openDocument(uri).then(setPdfDocument, error => reportError(error));
  }, [uri]);

  useEffect(() => () => pdfDocument?.destroy(), [pdfDocument]);

  useEffect(() => {
    if (pdfDocument && canvasRef.current) {
      drawPage(pdfDocument, pageIndex, canvasRef.current).then(
        () => reportLoad(pdfDocument.getPageCount()),
        error => reportError(error),
      );
    }
  }, [pdfDocument, pageIndex]);

  useEffect(() => {
    canvasRef.current?.scrollIntoView({ block: 'center', inline: 'center' });
  }, [zoom]);

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label="Document"
        onDoubleClick={() => setZoom(zoom === 1 ? DOUBLE_CLICK_ZOOM : 1)}
        style={{ display: 'block', width: `${zoom * 100}%`, height: `${zoom * 100}%`, objectFit: 'contain' }}
      />
    </div>
  );
}
