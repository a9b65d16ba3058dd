import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../pdfView';

const FIT_WHOLE_PAGE = 2;
/** Enough to read the smallest text of an A0 sheet on a phone. */
const MAX_ZOOM = 40;

export function NativePdfView({ ref, uri, initialPageIndex, onLoad, onPageChange, onError }: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  // A command, because a change of the page prop makes Android load the document again.
  useImperativeHandle(ref, () => ({ showPage: pageIndex => pdfRef.current?.setPage(pageIndex + 1) }));
  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPageIndex + 1}
      horizontal
      enablePaging
      fitPolicy={FIT_WHOLE_PAGE}
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber - 1)}
      onError={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
});
