import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { getPageLabel, parsePageNumber } from './page-labels';

interface PageNumberFormProps {
  pageCount: number;
  pageLabels: string[];
  onGoToPage(pageNumber: number): void;
  onClose(): void;
}

function PageNumberForm({
  pageCount,
  pageLabels,
  onGoToPage,
  onClose,
}: PageNumberFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pageNumber = parsePageNumber(text, pageLabels, pageCount);
  const range = { first: getPageLabel(pageLabels, 1), last: getPageLabel(pageLabels, pageCount) };

  function submitPageNumber(): void {
    setIsSubmitted(true);
    if (!pageNumber) return;
    onGoToPage(pageNumber);
    onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('pdf.goToPage.label')}
        placeholder={t('pdf.goToPage.placeholder', range)}
        error={isSubmitted && !pageNumber ? t('pdf.goToPage.outOfRange', range) : undefined}
        inputMode={pageLabels.some((label) => /\D/.test(label)) ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPageNumber}
      />
      <Button label={t('pdf.goToPage.submit')} onPress={submitPageNumber} />
    </>
  );
}

export function GoToPageSheet({
  isOpen,
  ...formProps
}: PageNumberFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('pdf.goToPage.title')}>
      <PageNumberForm {...formProps} />
    </Sheet>
  );
}
