import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { DeleteSheet, type DeleteSheetProps } from './DeleteSheet';

interface DeleteButtonProps extends Omit<DeleteSheetProps, 'isOpen' | 'onClose'> {
  label: string;
}

export function DeleteButton({ label, ...sheetProps }: DeleteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={label} onPress={() => setIsOpen(true)} />
      <DeleteSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
