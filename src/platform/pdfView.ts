import type { Ref } from 'react';

export interface PdfViewHandle {
  showPage(pageIndex: number): void;
}

/** Fills its parent with one page of a PDF at a time. The user zooms it, and swipes sideways to turn pages. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  uri: string;
  /** Page indices count from 0. */
  initialPageIndex: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageIndex: number) => void;
  onError: (error: unknown) => void;
}
