import type { NavigationProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/theme/tones';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** What the list shows for a notification, and what pressing it does. */
export interface NotificationSummary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** A short line below the title. */
  detail?: string;
  /** Replaces the icon with this file's thumbnail. */
  coverKey?: string;
  /** Shows a card of its own with this text. `title` is then the author's name, for the avatar. */
  message?: string;
  /** Why the subject cannot be opened. */
  unavailableReason?: 'deleted' | 'noAccess';
  openSubject?(navigation: Navigation): void;
  /** For a notification with several subjects, which a sheet lists. */
  parts?: (NotificationSummary & { id: string })[];
}
