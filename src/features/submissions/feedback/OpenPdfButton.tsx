import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

interface OpenPdfButtonProps {
  fileKey: string;
  title: string;
  startPageNumber: number | undefined;
}

export function OpenPdfButton(params: OpenPdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageNumber = params.startPageNumber;
  return (
    <Button
      size="small"
      icon={FileText}
      label={
        pageNumber ? t('submissions.feedback.openPage', { pageNumber }) : t('projects.work.openPdf')
      }
      onPress={() => navigation.navigate('WorkPdf', { ...params })}
      className="absolute bottom-4 self-center"
    />
  );
}
