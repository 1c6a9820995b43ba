import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseInteger, validateInteger } from '@server/http/validation.rules';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface PageNumberFormProps {
  pageCount: number;
  onGoToPage(pageNumber: number): void;
  onClose(): void;
}

function PageNumberForm({ pageCount, onGoToPage, onClose }: PageNumberFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = !validateInteger(text, { min: 1, max: pageCount });

  function submitPageNumber(): void {
    setIsSubmitted(true);
    if (!isValid) return;
    onGoToPage(parseInteger(text));
    onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('pdf.goToPage.label')}
        placeholder={t('pdf.goToPage.placeholder', { pageCount })}
        error={isSubmitted && !isValid ? t('pdf.goToPage.outOfRange', { pageCount }) : undefined}
        inputMode="numeric"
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
