import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { useScrollProps } from '@/components/layout/use-scroll-props';
import { Button } from '@/components/ui/Button';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { SortableList } from '../components/SortableList';
import type { SectionProps } from '../editor-sections';
import { reorderModules } from '../queries/modules.mutations';
import { ModuleCard } from './ModuleCard';

/** Lets the list measure a new module before it is scrolled into view. */
const SCROLL_DELAY_MS = 300;

interface ModulesSectionProps extends SectionProps {
  expandedId: string | null | undefined;
  onExpand(moduleId: string | null): void;
  onRefresh(): Promise<unknown>;
}

export function ModulesSection({
  content: { course, modules },
  header,
  expandedId,
  onExpand,
  onRefresh,
}: ModulesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const scrollProps = useScrollProps(onRefresh);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const moduleCountRef = useRef(modules.length);
  const expandModule = useLatestCallback(onExpand);
  const { id: courseId, title } = course;

  useEffect(() => {
    const isModuleAdded = modules.length > moduleCountRef.current;
    moduleCountRef.current = modules.length;
    if (!isModuleAdded) return undefined;
    const timer = setTimeout(() => scrollViewRef.current?.scrollToEnd(), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [modules.length, scrollViewRef]);

  return (
    <>
      <Animated.ScrollView ref={scrollViewRef} {...scrollProps}>
        <View className="gap-4">
          {header}
          {modules.length === 0 ? (
            <EmptyState
              icon={Layers}
              title={t('staff.module.emptyTitle')}
              description={t('staff.module.emptyDescription')}
            />
          ) : (
            <SortableList
              items={modules}
              scrollViewRef={scrollViewRef}
              rowGap={12}
              onReorder={(ids) => enqueueMutation(reorderModules, { courseId, title, ids })}
              renderItem={(module, dragHandle, index) => (
                <ModuleCard
                  module={module}
                  number={index + 1}
                  dragHandle={dragHandle}
                  isExpanded={module.id === expandedId}
                  scrollViewRef={scrollViewRef}
                  onExpand={expandModule}
                />
              )}
            />
          )}
        </View>
      </Animated.ScrollView>
      <BottomBar className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          className="grow"
          label={t('staff.outline.open')}
          accessibilityLabel={t('staff.outline.title')}
          onPress={() => navigation.navigate('OutlineImport', { courseId })}
        />
        <Button
          className="shrink grow-[2]"
          icon={Plus}
          label={t('staff.module.add')}
          onPress={() => navigation.navigate('ModuleEditor', { courseId })}
        />
      </BottomBar>
    </>
  );
}
