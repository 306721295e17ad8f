import type { ColorToken } from './colors';

/** The meaning of a badge, notice or selected choice. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TEXT_CLASSES = {
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  'on-brand': 'text-on-brand',
  'on-brand-muted': 'text-on-brand-muted',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
} satisfies Partial<Record<ColorToken, string>>;

export type TextColor = keyof typeof TEXT_CLASSES;

export const TONES: Record<Tone, { color: TextColor; background: string; border: string }> = {
  neutral: {
    color: 'foreground-muted',
    background: 'bg-surface-muted',
    border: 'border-border-input',
  },
  primary: { color: 'primary', background: 'bg-primary-subtle', border: 'border-primary' },
  success: { color: 'success', background: 'bg-success-subtle', border: 'border-success' },
  warning: { color: 'warning', background: 'bg-warning-subtle', border: 'border-warning' },
  danger: { color: 'danger', background: 'bg-danger-subtle', border: 'border-danger' },
};

/** Each has a contrast of at least 4.5 with white. */
export const AVATAR_COLORS = ['#7C3AED', '#0E7490', '#BE185D', '#B45309', '#047857', '#4338CA'];
