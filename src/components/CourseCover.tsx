import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import type { Course } from '@/services/generated/api';
import fashionCover from '@assets/artwork/cover-fashion.webp';
import interiorCover from '@assets/artwork/cover-interior.webp';
import { StoredImage } from './StoredImage';

const DEFAULT_COVERS = { fashion: fashionCover, interior: interiorCover };

interface CourseCoverProps {
  course: Pick<Course, 'discipline' | 'coverKey' | 'coverThumbhash'>;
  /** Gives the cover its size and radius. */
  className: string;
}

export function CourseCover({ course, className }: CourseCoverProps): ReactElement {
  return (
    <View className={mergeClasses('overflow-hidden bg-muted', className)}>
      {course.coverKey ? (
        <StoredImage
          fileKey={course.coverKey}
          variant="thumbnail"
          thumbhash={course.coverThumbhash}
        />
      ) : (
        <Image
          source={DEFAULT_COVERS[course.discipline]}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
