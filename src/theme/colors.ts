export const LIGHT_COLORS = {
  background: '#FFFFFF',
  foreground: '#09090B',
  card: '#FFFFFF',
  muted: '#F4F4F5',
  'muted-foreground': '#63636C',
  border: '#E7E7EA',
  primary: '#047857',
  'primary-subtle': '#E3F6EE',
  'primary-start': '#05875F',
  'primary-end': '#046C4E',
  'primary-foreground': '#FFFFFF',
  progress: '#10B981',
  fashion: '#A3431F',
  'fashion-subtle': '#FBEAE2',
  interior: '#33427A',
  'interior-subtle': '#E8EBF8',
  warning: '#8A5200',
  'warning-subtle': '#FDF1D6',
  danger: '#B91C1C',
  'danger-subtle': '#FDE9E9',
  /** Behind text that a student has highlighted. */
  highlight: '#FEF08A',
  /** A floating bar over content. */
  glass: '#FFFFFFF0',
  /** Dims what is behind a sheet, or a picture behind controls. */
  scrim: '#09090B99',
  'danger-scrim': '#7F1D1DD9',
  /** Text and controls over a picture, the same in both themes. */
  'on-media': '#FFFFFF',
  'on-media-accent': '#A7F3D0',
  'media-shade': '#022C22',
  /** A line drawn on a picture, and the selected marker. */
  annotation: '#2152E0',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#09090B',
  foreground: '#FAFAFA',
  card: '#18181B',
  muted: '#232327',
  'muted-foreground': '#A1A1AA',
  border: '#27272A',
  primary: '#34D399',
  'primary-subtle': '#0C2B22',
  'primary-start': '#34D399',
  'primary-end': '#10B981',
  'primary-foreground': '#022C22',
  progress: '#34D399',
  fashion: '#F3B296',
  'fashion-subtle': '#38201A',
  interior: '#B4C0F5',
  'interior-subtle': '#1D2340',
  warning: '#F5C76A',
  'warning-subtle': '#33270E',
  danger: '#FCA5A5',
  'danger-subtle': '#3A1616',
  highlight: '#3F3208',
  glass: '#1D1D21F2',
};
