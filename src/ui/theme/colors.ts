export const colors = {
  background: '#12100d',
  backgroundGradientStart: '#5e3d22',
  /** Sheets and fields. */
  surface: '#1e1a15',
  /** Toasts and dragged rows, which must hide what is under them. */
  surfaceElevated: '#2e2822',
  /** The header, the tab bar and cards. */
  surfaceTranslucent: 'rgba(24,20,17,0.6)',
  surfaceRow: 'rgba(255,244,228,0.055)',
  /** Behind a row and what is folded under it. */
  surfaceGroup: 'rgba(0,0,0,0.14)',
  /** A control inside a card or the header. */
  surfaceInset: 'rgba(0,0,0,0.24)',
  outline: 'rgba(255,240,220,0.08)',
  outlineStrong: 'rgba(255,240,220,0.16)',
  primary: '#ffa028',
  onPrimary: '#241705',
  primaryContainer: 'rgba(255,160,40,0.14)',
  primaryContainerSubtle: 'rgba(255,160,40,0.06)',
  /** The earlier bars of a chart. */
  primaryMuted: 'rgba(255,160,40,0.42)',
  primaryOutline: 'rgba(255,160,40,0.55)',
  textPrimary: '#f4efe6',
  textSecondary: '#c4b9a5',
  error: '#ff8a70',
  success: '#58d68a',
  scrim: 'rgba(0,0,0,0.62)',
  /** Matches the letterbox of an embedded player. */
  videoBackground: '#000000',
  pianoWhiteKey: '#f4efe6',
  /** A white key above the song's highest note. */
  pianoDimmedKey: '#6f6759',
  /** The key of the user's highest note, beside the song's in `primary`. */
  pianoUserKey: '#ffd9a6',
  pianoBlackKey: '#16130f',
  onArtwork: '#ffffff',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const shadows = {
  elevated: '0 6px 18px rgba(0,0,0,0.35)',
} as const;

/** Backgrounds for the names of singers, in the order in which they are added. */
export const SINGER_COLORS = ['#14606f', '#8a2a6b', '#3b3396', '#8a4a12', '#27632f', '#9a2f35'];

export const ARTWORK_GRADIENTS = [
  ['#ff5c65', '#7a1f4a'],
  ['#f98424', '#8a2f1c'],
  ['#527dff', '#2a2270'],
  ['#1fbf9c', '#124a56'],
  ['#c96fd6', '#4b2378'],
  ['#e0a526', '#7a4512'],
  ['#3fb0e0', '#1c3a78'],
  ['#f07ab5', '#7c2560'],
] as const;
