import type { ColorName } from './themes';

export type Tone =
  'accent' | 'warning' | 'danger' | 'neutral' | 'strongAccent' | 'strongDanger';

/** Color pairs with a contrast of at least 4.5:1. */
export const TONES: Record<
  Tone,
  { background: ColorName; foreground: ColorName }
> = {
  accent: { background: 'accentContainer', foreground: 'accent' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  neutral: { background: 'controlBackground', foreground: 'textPrimary' },
  strongAccent: { background: 'accent', foreground: 'onAccent' },
  strongDanger: { background: 'dangerBadge', foreground: 'onDangerBadge' },
};
