import type { ReactElement } from 'react';
import type { DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import { PdfPageImage } from './PdfPageImage';

/** In screen points. A thumbnail is blurred at a greater width. */
const MAX_THUMBNAIL_WIDTH = 170;

export interface FigureImageProps {
  item: DisplayedWork;
  /** Null for an image. */
  pageNumber: number | null;
  width: number;
  isTemporary?: boolean;
}

/** Fills its parent with an uncropped image, or with one page of a PDF. */
export function FigureImage({
  item,
  pageNumber,
  width,
  isTemporary,
}: FigureImageProps): ReactElement {
  if (pageNumber !== null)
    return (
      <PdfPageImage fileKey={item.fileKey} pageNumber={pageNumber} isTemporary={isTemporary} />
    );
  return (
    <WorkImage
      item={item}
      variant={width > MAX_THUMBNAIL_WIDTH ? 'original' : 'thumbnail'}
      contentFit="contain"
      isTemporary={isTemporary}
      hasPlaceholderIcon={false}
    />
  );
}
