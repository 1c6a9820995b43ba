import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { diffWords } from './diff-words';

/** Shows `text`, and marks the words in which it differs from `otherText`. */
export function ComparedText({
  text,
  otherText,
}: {
  text: string;
  otherText: string;
}): ReactElement {
  const { t } = useTranslation();
  if (text.trim() === '') return <Text color="muted-foreground">{t('conflicts.emptyValue')}</Text>;
  return (
    <Text selectable>
      {diffWords(text.trim(), otherText.trim()).map((span, index) =>
        span.isChanged ? (
          <Text key={index} className="bg-warning-subtle font-bold">
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}
