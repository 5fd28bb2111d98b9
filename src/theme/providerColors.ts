/** Apple's and Google's branding guidelines fix these colors, so they are not part of a palette. */
export const PROVIDER_BUTTON_COLORS = {
  apple: {
    light: { fill: '#000000', outline: '#000000', text: '#FFFFFF' },
    dark: { fill: '#FFFFFF', outline: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', outline: '#747775', text: '#1F1F1F' },
    dark: { fill: '#FFFFFF', outline: '#FFFFFF', text: '#1F1F1F' },
  },
} as const;

export const GOOGLE_LOGO_COLORS = {
  red: '#EA4335',
  yellow: '#FBBC05',
  green: '#34A853',
  blue: '#4285F4',
} as const;
