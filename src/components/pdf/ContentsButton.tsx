import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfLocation } from '@/device/pdf-protocol';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { PageGrid } from './PageGrid';
import { SectionList } from './SectionList';
import type { PdfViewer } from './use-pdf-viewer';

const TABS = ['sections', 'pages'] as const;

interface ContentsButtonProps {
  viewer: PdfViewer;
  pageCount: number;
}

/** Opens a sheet with the PDF's bookmarks, if it has any, and its page thumbnails. */
export function ContentsButton({ viewer, pageCount }: ContentsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]>('sections');
  const { outline, sectionIndex } = viewer;
  const hasSections = outline.sections.length > 0;
  const title = t('pdf.contents.title');

  function selectLocation(location: PdfLocation): void {
    setIsOpen(false);
    viewer.jumpToLocation(location);
  }

  return (
    <>
      <IconButton icon={TableOfContents} label={title} onPress={() => setIsOpen(true)} />
      <Sheet isFullHeight title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {hasSections && (
          <SegmentedControl
            role="tab"
            label={title}
            options={TABS.map((value) => ({ value, label: t(`pdf.contents.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )}
        {hasSections && tab === 'sections' ? (
          <SectionList outline={outline} currentIndex={sectionIndex} onSelect={selectLocation} />
        ) : (
          <PageGrid viewer={viewer} pageCount={pageCount} onSelect={selectLocation} />
        )}
      </Sheet>
    </>
  );
}
