import { useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import type { PdfViewProps } from '@/platform/pdfView';

/** Names the page that it shows. Tests fire its load, pageChange and error events. */
export function FakePdfView({ ref, uri, initialPageIndex }: PdfViewProps) {
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  useImperativeHandle(ref, () => ({ showPage: setPageIndex }));
  return <Text testID="pdf-view">{`${uri}#${pageIndex}`}</Text>;
}
