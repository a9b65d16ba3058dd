import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '@/components/common/Gradient';
import { usePlatform } from '@/contexts/PlatformContext';
import { InvalidPackageError } from '@/domain/manifest';
import { formatSize } from '@/domain/viewer/units';
import { usePanelSelection } from '@/hooks/viewer/usePanelSelection';
import { useStoredViewerState } from '@/hooks/viewer/useStoredViewerState';
import type { PdfViewHandle } from '@/platform/pdfView';
import { FactRow } from '../chrome/FactRow';
import { InfoPanelFrame, InfoSection, SourceRow } from '../chrome/InfoSections';
import { SheetListPanel } from '../chrome/SheetListPanel';
import { ViewerHeader } from '../chrome/ViewerHeader';
import { ViewerLayout } from '../chrome/ViewerLayout';
import { ViewerMenu } from '../chrome/ViewerMenu';
import { ViewerToolbar } from '../chrome/ViewerToolbar';
import type { ContentViewerProps } from '../types';
import { ViewerLoading } from '../ViewerLoading';
import { PageIndicator } from './PageIndicator';

/** The viewer of PDF documents. The platform's PDF view draws the pages and handles their gestures. */
export function DocumentViewer({ documentPath, ...props }: ContentViewerProps & { documentPath: string }) {
  const { modelId, manifest, viewerState, source, title, sourceFormat, sourceSizeBytes, onBack, onShare } = props;
  const { PdfView } = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [state, updateState] = useStoredViewerState(modelId, viewerState);
  const { openPanel, closePanel, getToggle } = usePanelSelection<'pages' | 'info'>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [uri, setUri] = useState<string | null>(null);
  /** 0 until the document has loaded. */
  const [pageCount, setPageCount] = useState(0);
  const viewRef = useRef<PdfViewHandle>(null);
  const pageIndex = state.sheetIndex;

  useEffect(() => {
    source.getUri(documentPath).then(setUri, showBoundary);
  }, [source, documentPath, showBoundary]);

  function showPage(index: number): void {
    closePanel();
    updateState({ sheetIndex: index });
    viewRef.current?.showPage(index);
  }

  const pageItems = [
    { label: 'Previous', icon: ChevronLeft, isDisabled: pageIndex === 0, onPress: () => showPage(pageIndex - 1) },
    { label: 'Pages', icon: Files, ...getToggle('pages') },
    {
      label: 'Next',
      icon: ChevronRight,
      isDisabled: pageIndex >= pageCount - 1,
      onPress: () => showPage(pageIndex + 1),
    },
  ];
  const toolbarItems = [...(pageCount > 1 ? pageItems : []), { label: 'Info', icon: Info, ...getToggle('info') }];
  const panels = {
    pages: (
      <SheetListPanel
        title="Pages"
        rows={Array.from({ length: pageCount }, (_, index) => ({ name: `Page ${index + 1}`, icon: FileText }))}
        selectedIndex={pageIndex}
        onSelect={showPage}
        onClose={closePanel}
      />
    ),
    info: (
      <InfoPanelFrame onClose={closePanel}>
        <InfoSection>
          <FactRow label="Pages" value={pageCount.toLocaleString('en-US')} />
          <FactRow label="First page" value={formatSize(manifest.bbox.slice(3, 5).map(Math.round), manifest.unit)} />
          <SourceRow sourceFormat={sourceFormat} sourceSizeBytes={sourceSizeBytes} />
        </InfoSection>
      </InfoPanelFrame>
    ),
  };

  return (
    <>
      <View aria-hidden={pageCount === 0} style={styles.container}>
        <Gradient />
        <ViewerLayout
          canvas={
            uri !== null && (
              <PdfView
                ref={viewRef}
                uri={uri}
                initialPageIndex={viewerState.sheetIndex}
                onLoad={setPageCount}
                onPageChange={index => updateState({ sheetIndex: index })}
                onError={cause => showBoundary(new InvalidPackageError(`${documentPath} cannot be drawn`, { cause }))}
              />
            )
          }
          header={
            <ViewerHeader
              title={title}
              sourceFormat={sourceFormat}
              onBack={onBack}
              onMore={onShare && (() => setIsMenuOpen(true))}
            />
          }
          toolbar={<ViewerToolbar items={toolbarItems} />}
          indicators={pageCount > 1 && <PageIndicator pageIndex={pageIndex} pageCount={pageCount} />}
          panel={openPanel && panels[openPanel]}
        />
        {isMenuOpen && onShare && (
          <ViewerMenu
            sections={[[{ label: 'Share', icon: Share, onPress: onShare }]]}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
      </View>
      {pageCount === 0 && <ViewerLoading {...props} label="Loading document" progress={null} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
