import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { CourseCover } from './CourseCover';
import { Text } from './ui/Text';

interface CourseBannerProps {
  course: ComponentProps<typeof CourseCover>['course'] & { title: string };
  caption: string;
}

/** The first row of a `ListGroup` about one course. */
export function CourseBanner({ course, caption }: CourseBannerProps): ReactElement {
  return (
    <>
      <CourseCover course={course} className="h-24" />
      <View className="gap-0.5 px-4 py-3">
        <Text role="heading" variant="subheading" numberOfLines={3}>
          {course.title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {caption}
        </Text>
      </View>
    </>
  );
}
