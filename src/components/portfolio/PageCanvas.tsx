import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type {
  Frame,
  ImageElement,
  PortfolioPage,
  Size,
} from '@server/features/portfolio/layout/elements.rules';
import { PageText } from './PageText';

interface PageCanvasProps {
  page: PortfolioPage;
  pageSize: Size;
  /** Screen points per point of the page. */
  scale: number;
  /** Hides the page's text from screen readers. */
  isTextHidden: boolean;
  renderImage(element: ImageElement): ReactNode;
}

function scaleFrame({ x, y, width, height }: Frame, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

/** Draws one page of `layOutPortfolio`. */
export function PageCanvas({
  page: { paperColor, elements },
  pageSize,
  scale,
  isTextHidden,
  renderImage,
}: PageCanvasProps): ReactElement {
  return (
    <View
      className="overflow-hidden rounded-lg"
      style={{
        width: pageSize.width * scale,
        height: pageSize.height * scale,
        backgroundColor: paperColor,
      }}
    >
      <View aria-hidden={isTextHidden} className="pointer-events-none absolute" style={pageSize}>
        {elements
          .filter((element) => element.type === 'text')
          .map((element, index) => (
            <PageText key={index} element={element} scale={scale} />
          ))}
      </View>
      {elements
        .filter((element) => element.type !== 'text')
        .map((element, index) => (
          <View
            key={index}
            style={[
              scaleFrame(element.frame, scale),
              element.type === 'panel' && { backgroundColor: element.color },
            ]}
          >
            {element.type === 'image' && renderImage(element)}
          </View>
        ))}
      <View className="pointer-events-none absolute inset-0 rounded-lg border border-border" />
    </View>
  );
}
