import { PortfolioDetailsScreen } from '@/features/portfolio/PortfolioDetailsScreen';
import { PortfolioItemScreen } from '@/features/portfolio/PortfolioItemScreen';
import { PortfolioPickerScreen } from '@/features/portfolio/PortfolioPickerScreen';
import { PortfolioPreviewScreen } from '@/features/portfolio/PortfolioPreviewScreen';
import { SharedItemScreen } from '@/features/staff/portfolios/SharedItemScreen';
import { SharedPortfolioScreen } from '@/features/staff/portfolios/SharedPortfolioScreen';
import { useIsStaff, useIsStudent } from '../role-hooks';
import { WORK_VIEWER_OPTIONS } from './projects';

export const portfolioScreens = {
  PortfolioDetails: { screen: PortfolioDetailsScreen, if: useIsStudent },
  PortfolioItem: { screen: PortfolioItemScreen, if: useIsStudent, options: WORK_VIEWER_OPTIONS },
  PortfolioPicker: { screen: PortfolioPickerScreen, if: useIsStudent },
  PortfolioPreview: { screen: PortfolioPreviewScreen, if: useIsStudent },
  SharedItem: { screen: SharedItemScreen, if: useIsStaff, options: WORK_VIEWER_OPTIONS },
  SharedPortfolio: { screen: SharedPortfolioScreen, if: useIsStaff },
} as const;
