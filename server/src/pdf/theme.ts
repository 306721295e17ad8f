import { PDF_FONTS } from './createPdfDocument.js';

/** A4, in points. Content lies between `top` and `bottom`. */
export const PAGE = { width: 595.28, left: 36, contentWidth: 523, top: 58, bottom: 796 } as const;

export const COLORS = {
  brand: '#1E3A8A',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BFDBFE',
  accent: '#2563EB',
  highlight: '#FBBF24',
  foreground: '#0F172A',
  muted: '#55657C',
  border: '#D8E0EA',
};

export const TONES = {
  neutral: { text: '#55657C', fill: '#F1F5F9', mark: '#94A3B8' },
  primary: { text: '#1E3A8A', fill: '#E3ECFC', mark: '#2563EB' },
  success: { text: '#047857', fill: '#E2F8EE', mark: '#10B981' },
  warning: { text: '#9A3412', fill: '#FFF3E2', mark: '#F97316' },
  danger: { text: '#B91C1C', fill: '#FEECEC', mark: '#EF4444' },
};

export type Tone = keyof typeof TONES;

export interface TextStyle {
  font: string;
  size: number;
  lineHeight: number;
  color: string;
}

const { regular, bold } = PDF_FONTS;

export const TEXT_STYLES = {
  title: { font: bold, size: 21, lineHeight: 26, color: COLORS.onBrand },
  subtitle: { font: regular, size: 10.5, lineHeight: 15, color: COLORS.onBrandMuted },
  figure: { font: bold, size: 16, lineHeight: 20, color: COLORS.foreground },
  heading: { font: bold, size: 12.5, lineHeight: 17, color: COLORS.brand },
  subheading: { font: bold, size: 10, lineHeight: 14, color: COLORS.foreground },
  body: { font: regular, size: 9.5, lineHeight: 14, color: COLORS.foreground },
  caption: { font: regular, size: 7.5, lineHeight: 11, color: COLORS.muted },
  cell: { font: regular, size: 8.5, lineHeight: 12, color: COLORS.foreground },
  denseCell: { font: regular, size: 7.5, lineHeight: 10, color: COLORS.foreground },
  label: { font: bold, size: 7.5, lineHeight: 10, color: COLORS.foreground },
} satisfies Record<string, TextStyle>;
