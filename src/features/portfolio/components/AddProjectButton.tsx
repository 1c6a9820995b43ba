import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WorkImage } from '@/components/projects/WorkImage';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSelectableProjects } from '../hooks/use-selectable-projects';

/** Asks for a project, and opens a new section with its text and work. */
export function AddProjectButton(
  props: Pick<ButtonProps, 'size' | 'className'>,
): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useSelectableProjects().data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function openSectionForm(projectId: string): void {
    setIsOpen(false);
    navigation.navigate('NewPortfolioSection', { projectId });
  }

  if (projects.length === 0) return null;
  return (
    <>
      <Button
        {...props}
        variant="tinted"
        icon={FolderPlus}
        label={t('portfolio.addProject')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('portfolio.chooseProject')}>
        <ListGroup>
          {projects.map(({ id, title, items }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={t('portfolio.shared.itemCount', { count: items.length })}
              leading={
                <View className="h-12 w-12 overflow-hidden rounded-tile">
                  {items[0] && <WorkImage item={items[0]} />}
                </View>
              }
              hasChevron
              onPress={() => openSectionForm(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
