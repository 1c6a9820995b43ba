import type { PORTFOLIO_THEMES } from '../portfolio.rules.ts';
import type { FontName, TextStyle } from './elements.rules.ts';

type ThemeName = (typeof PORTFOLIO_THEMES)[number];
type TextRole = 'title' | 'heading' | 'name' | 'overline' | 'body' | 'caption' | 'footer';

interface ThemeValues {
  headingFont: FontName;
  headingTracking: number;
  colors: Record<'paper' | 'cover' | 'text' | 'mutedText' | 'rule', string>;
}

export interface Theme extends Pick<ThemeValues, 'colors'> {
  styles: Record<TextRole, TextStyle>;
}

const THEME_VALUES: Record<ThemeName, ThemeValues> = {
  editorial: {
    headingFont: 'serif',
    headingTracking: -0.015,
    colors: {
      paper: '#FFFDFA',
      cover: '#FAF6EF',
      text: '#1C1917',
      mutedText: '#6B645C',
      rule: '#DDD6CA',
    },
  },
  gallery: {
    headingFont: 'regular',
    headingTracking: -0.035,
    colors: {
      paper: '#FFFFFF',
      cover: '#F1F2F4',
      text: '#111114',
      mutedText: '#63636C',
      rule: '#D4D6DB',
    },
  },
  studio: {
    headingFont: 'extraBold',
    headingTracking: -0.035,
    colors: {
      paper: '#1B1A1D',
      cover: '#111013',
      text: '#F6F3EE',
      mutedText: '#A8A39C',
      rule: '#3B393E',
    },
  },
};

export function getTheme(name: ThemeName): Theme {
  const { headingFont, headingTracking, colors } = THEME_VALUES[name];
  const heading = { font: headingFont, tracking: headingTracking, color: colors.text };
  const text = { font: 'regular', lineHeight: 1.5, tracking: 0, color: colors.text } as const;
  return {
    colors,
    styles: {
      title: { ...heading, size: 52, lineHeight: 1.16 },
      heading: { ...heading, size: 38, lineHeight: 1.2 },
      name: { ...text, font: 'bold', size: 17 },
      overline: { ...text, font: 'bold', size: 9.5, tracking: 0.16, color: colors.mutedText },
      body: { ...text, size: 12.5, lineHeight: 1.55 },
      caption: { ...text, size: 9.5 },
      footer: { ...text, size: 8.5, color: colors.mutedText, isAlignedRight: false },
    },
  };
}
