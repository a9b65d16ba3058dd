/**
 * Opens a PDF with PDFium and draws its first page.
 *
 * Usage: pdf.js INPUT_PDF MAX_WIDTH MAX_HEIGHT OUTPUT_JSON
 *
 * OUTPUT_JSON holds the page count, the first page's size in points and its RGBA pixels, or PDFium's error.
 */
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { readFileSync, writeFileSync } from 'node:fs';

const [inputPath, maxWidth, maxHeight, outputPath] = process.argv.slice(2);
const library = await PDFiumLibrary.init();

async function describeDocument() {
  const pdfDocument = await library.loadDocument(readFileSync(inputPath));
  const pageCount = pdfDocument.getPageCount();
  const page = pdfDocument.getPage(0);
  const { originalWidth: pageWidth, originalHeight: pageHeight } = page.getOriginalSize();
  const scale = Math.min(Number(maxWidth) / pageWidth, Number(maxHeight) / pageHeight);
  const width = Math.max(1, Math.floor(pageWidth * scale));
  const height = Math.max(1, Math.floor(pageHeight * scale));
  const { data } = await page.render({ width, height, render: 'bitmap' });
  return { pageCount, pageWidth, pageHeight, width, height, pixels: Buffer.from(data).toString('base64') };
}

writeFileSync(outputPath, JSON.stringify(await describeDocument().catch(error => ({ error: String(error) }))));
