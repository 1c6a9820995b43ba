import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { EditorState, TextSelection } from './markdown-editing';

export interface MarkdownValues {
  title: string;
  body: string;
}

interface MarkdownEditor {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  applyEdit(editState: (state: EditorState) => EditorState): void;
}

/** Tracks the selection in the form's `body`, and applies the toolbar's edits there. */
export function useMarkdownEditor(form: UseFormReturn<MarkdownValues>): MarkdownEditor {
  const selectionRef = useRef<TextSelection>(null);
  // Controlled only after an edit: a controlled selection makes Android's cursor jump while typing.
  const [selection, setSelection] = useState<TextSelection>();

  return {
    inputProps: {
      selection,
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setSelection(undefined);
      },
    },
    applyEdit(editState) {
      const body = form.getValues('body');
      const { text, ...nextSelection } = editState({
        text: body,
        start: body.length,
        end: body.length,
        ...selectionRef.current,
      });
      selectionRef.current = nextSelection;
      form.setValue('body', text, { shouldValidate: form.getFieldState('body').invalid });
      setSelection(nextSelection);
      form.setFocus('body');
    },
  };
}
