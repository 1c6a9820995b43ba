import { StackActions, useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { Quotation } from '@/components/questions/Quotation';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { describeNoteAnchor, getNotePosition } from '@/domain/note-anchor';
import { joinDetails } from '@/lib/join-details';
import type { Question } from '@/services/generated/api';

/** The material and passage that a question is about. Opens the material at that position. */
export function SourceCard({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { courseId, materialId, materialType, quotation } = question;
  const params = { courseId, materialId, position: getNotePosition(question) };

  return (
    <Card className="px-0 py-1">
      <ListRow
        title={question.materialTitle}
        subtitle={joinDetails([
          describeNoteAnchor(question),
          materialId ? null : t('questions.removedMaterial'),
        ])}
        leading={
          materialType ? (
            <MaterialIcon type={materialType} />
          ) : (
            <IconTile icon={FileX} tone="neutral" />
          )
        }
        hasChevron={materialId !== null}
        onPress={
          materialId ? () => navigation.dispatch(StackActions.push('Material', params)) : undefined
        }
      />
      {quotation ? (
        <View className="px-4 pb-3">
          <Quotation text={quotation} />
        </View>
      ) : null}
    </Card>
  );
}
