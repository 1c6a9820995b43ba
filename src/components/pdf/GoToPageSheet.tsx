import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { appendPageLabel, findPageNumbers } from './page-labels';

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
  const pageNumbers = findPageNumbers(text, pageLabels, pageCount);

  function submitPageNumber(pageNumber = pageNumbers[0]): void {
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
        placeholder={t('pdf.goToPage.placeholder', { pageCount })}
        error={
          isSubmitted && pageNumbers.length === 0
            ? t('pdf.goToPage.outOfRange', { pageCount })
            : undefined
        }
        inputMode={pageLabels.some((label) => /\D/.test(label)) ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitPageNumber()}
      />
      {pageNumbers.length > 1 ? (
        pageNumbers.map((pageNumber, index) => (
          <Button
            key={pageNumber}
            variant={index === 0 ? 'primary' : 'tinted'}
            label={appendPageLabel(t('pdf.pageName', { pageNumber }), pageLabels, pageNumber)}
            onPress={() => submitPageNumber(pageNumber)}
          />
        ))
      ) : (
        <Button label={t('pdf.goToPage.submit')} onPress={() => submitPageNumber()} />
      )}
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
