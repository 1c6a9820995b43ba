import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Images from 'lucide-react-native/icons/images';

/** How a cell that shows no grade looks, in the table and in its legend. */
export const CELL_SYMBOLS = {
  unreturned: { icon: Images, tone: 'interior' },
  overdue: { icon: ClockAlert, tone: 'warning' },
  returned: { icon: Check, tone: 'neutral' },
  empty: { icon: undefined, tone: 'neutral' },
} as const;
