const sharedColors = {
  accent: '#07C160',
  accentHalo: 'rgba(7, 193, 96, 0.22)',
  warningFill: '#FA9D3B',
  dangerFill: '#F56C6C',
  onHero: '#FFFFFF',
  heroAccent: '#5BEA9F',
  heroInk: '#04482B',
  heroOverlay: 'rgba(0, 0, 0, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  sunken: '#F0F1F0',
  border: '#E4E6E5',
  track: '#E4E6E5',
  thumb: '#FFFFFF',
  text: '#1A1A1A',
  muted: '#5F6562',
  primary: '#067A41',
  onPrimary: '#FFFFFF',
  primarySoft: '#E8F9F0',
  warning: '#9A4F00',
  warningSoft: '#FFF4E6',
  danger: '#B42318',
  dangerSoft: '#FDECEC',
  info: '#4A5D87',
  infoSoft: '#EDF1F8',
};

export const darkColors = {
  ...sharedColors,
  background: '#111827',
  surface: '#1F2937',
  sunken: '#2B3647',
  border: '#374151',
  track: '#2B3647',
  thumb: '#4B5563',
  text: '#F3F4F6',
  muted: '#A9B1BD',
  primary: '#3DDC8A',
  onPrimary: '#06281A',
  primarySoft: '#12362B',
  warning: '#FBB864',
  warningSoft: '#3D2E17',
  danger: '#FCA5A5',
  dangerSoft: '#45232A',
  info: '#A8BAE3',
  infoSoft: '#26324A',
};

export const HERO_GRADIENTS = {
  primary: ['#067A41', '#04482B'],
  warning: ['#A85600', '#6E3700'],
  danger: ['#B42318', '#7A1710'],
};

/** The theme tokens behind each value of a component's `tone` prop. */
export const TONES = {
  primary: { color: '$primary', background: '$primarySoft', fill: '$accent' },
  warning: { color: '$warning', background: '$warningSoft', fill: '$warningFill' },
  danger: { color: '$danger', background: '$dangerSoft', fill: '$dangerFill' },
  info: { color: '$info', background: '$infoSoft', fill: '$info' },
  neutral: { color: '$muted', background: '$sunken', fill: '$muted' },
  hero: { color: '$onHero', background: '$heroOverlay', fill: '$onHero' },
};
