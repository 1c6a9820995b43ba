import type { ViewProps } from 'react-native';

/** Makes a view one progress indicator for screen readers. */
export function getProgressProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(percent),
  };
}
