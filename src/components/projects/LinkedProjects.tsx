import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { clamp } from 'es-toolkit/math/clamp';
import { useProjects } from '@/queries/projects/projects';
import { useFontScale } from '@/theme/font-scaling';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ProjectCard } from './ProjectCard';

const CARD_WIDTH = 160;
const MAX_CARD_SCALE = 1.6;

/** The section of a course's outline that shows the student's projects for it. */
export function LinkedProjects({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardWidth = CARD_WIDTH * clamp(useFontScale(), 1, MAX_CARD_SCALE);
  const projects = useProjects().data?.filter((project) => project.courseId === courseId);
  if (!projects) return null;

  const startProject = (): void => navigation.navigate('NewProject', { courseId });
  if (projects.length === 0) {
    return (
      <>
        <SectionHeader title={t('projects.linkedTitle')} />
        <ListGroup>
          <ListRow
            title={t('projects.start')}
            subtitle={t('projects.linkedHint')}
            leading={<IconTile icon={Plus} />}
            hasChevron
            onPress={startProject}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('projects.linkedTitle')}
        action={{ label: t('projects.newProject'), onPress: startProject }}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 grow-0">
        <View className="flex-row gap-3 px-5">
          {projects.map((project) => (
            <View key={project.id} style={{ width: cardWidth }}>
              <ProjectCard project={project} />
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}
