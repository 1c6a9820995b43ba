import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import colourStory from '@assets/artwork/colour-story.webp';
import indigoSkirt from '@assets/artwork/indigo-skirt.webp';
import linenSuit from '@assets/artwork/linen-suit.webp';
import materialBoard from '@assets/artwork/material-board.webp';
import readingCorner from '@assets/artwork/reading-corner.webp';
import wrapDress from '@assets/artwork/wrap-dress.webp';
import { useFontScale } from '@/theme/font-scaling';
import { SHADOWS } from '@/theme/shadows';

/** Left, right and centre: the order in which the cards are drawn. */
const ARTWORK_SETS = {
  welcome: [indigoSkirt, readingCorner, wrapDress],
  courses: [colourStory, readingCorner, wrapDress],
  work: [materialBoard, colourStory, linenSuit],
};
const CARD_SIDES = [-1, 1, 0];

interface ArtworkFanProps {
  set: keyof typeof ARTWORK_SETS;
  /** The width of the centre card. The default leaves space for an empty state's text and button. */
  cardWidth?: number;
}

/** Three fanned illustrations, for the welcome screen and empty states. */
export function ArtworkFan(props: ArtworkFanProps): ReactElement {
  const defaultWidth = Math.min((useWindowDimensions().height * 0.14) / useFontScale(), 120);
  const { set, cardWidth = defaultWidth } = props;
  const borderRadius = cardWidth * 0.15;
  return (
    <View aria-hidden className="w-full items-center" style={{ height: cardWidth * 1.42 }}>
      {CARD_SIDES.map((side, index) => {
        const transform = [
          { translateX: side * cardWidth * 0.66 },
          { translateY: Math.abs(side) * cardWidth * 0.14 },
          { rotate: `${side * 10}deg` },
        ];
        return (
          <View
            key={side}
            className="absolute bg-white p-1"
            style={[
              SHADOWS.floating,
              { width: cardWidth, height: cardWidth * 1.25, borderRadius, transform },
            ]}
          >
            <Image
              source={ARTWORK_SETS[set][index]}
              accessibilityLabel=""
              style={{ flex: 1, borderRadius: borderRadius - 4 }}
            />
          </View>
        );
      })}
    </View>
  );
}
