// fontkit ships no type declarations.
declare module 'fontkit' {
  export function create(content: Buffer): { hasGlyphForCodePoint(codePoint: number): boolean };
}
