import { SearchScreen } from '@/features/search/SearchScreen';

export const searchScreens = {
  Search: SearchScreen,
};
