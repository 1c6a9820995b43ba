import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const FONT_SIZES = [
  'display',
  'title',
  'heading',
  'subheading',
  'input',
  'body',
  'control',
  'caption',
  'badge',
  'overline',
];

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['tile', 'thumbnail', 'input', 'card', 'sheet'] },
    classGroups: { 'font-size': [{ text: FONT_SIZES }] },
  },
});

/** Joins class names. Of two classes that set one property, the later takes precedence. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
