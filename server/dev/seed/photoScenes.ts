// SVG fragments on a 400 × 300 canvas.

const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

const drawBox = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const drawOval = (x: number, y: number, radiusX: number, radiusY: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

const fillPath = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

const strokePath = (path: string, stroke: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const drawCone = (x: number, y: number) =>
  fillPath(`M${x} ${y - 52}l17 52h-34z`, '#f4701f') +
  fillPath(`M${x - 6} ${y - 33}h12l4 12h-20z`, '#fff') +
  drawBox(x - 23, y - 2, 46, 6, '#333c47', 2);

const drawPuddle = (x: number, y: number, radius: number) =>
  drawOval(x, y, radius, radius / 6, '#8ec5e6') +
  strokePath(`M${x - radius / 2} ${y - 1}h${radius / 2}`, '#e6f4fc', 2);

const OUTDOORS =
  drawBox(0, 0, 400, 300, '#c9e5f6') +
  drawOval(80, 42, 48, 12, '#f5fafe') +
  drawOval(310, 28, 60, 11, '#f5fafe') +
  fillPath('M0 130Q90 65 190 118T400 100V300H0z', '#9dbfae') +
  repeatShape(12, index =>
    fillPath(`M${index * 37} ${92 + (index % 3) * 12}l24 76h-48z`, '#4d8266'),
  ) +
  fillPath('M0 160Q200 146 400 162V300H0z', '#82b366');

const TILED_ROOM =
  drawBox(0, 0, 400, 300, '#e8f0f2') +
  repeatShape(10, index => strokePath(`M${index * 44} 0V230M0 ${index * 44}H400`, '#ccd9de', 2)) +
  drawBox(0, 226, 400, 74, '#a9b3b9');

export const PHOTO_SCENES = {
  wetSteps:
    OUTDOORS +
    drawBox(70, 0, 260, 170, '#c08762') +
    repeatShape(9, index => strokePath(`M71 ${index * 19}H329`, '#a56f4e', 2)) +
    drawBox(160, 26, 80, 124, '#2c5a85', 3) +
    drawBox(175, 42, 50, 36, '#d3e9f5', 2) +
    drawBox(0, 232, 400, 68, '#8d959b') +
    repeatShape(
      3,
      index =>
        drawBox(120 - index * 24, 148 + index * 30, 160 + index * 48, 30, '#767f87') +
        drawBox(120 - index * 24, 148 + index * 30, 160 + index * 48, 13, '#c3cad0'),
    ) +
    drawPuddle(180, 214, 36) +
    drawPuddle(190, 264, 96) +
    drawCone(346, 270),
  brokenFence:
    OUTDOORS +
    strokePath('M0 150H165l40 46M400 150H262M0 215H160M400 215H250', '#8c6239', 12) +
    repeatShape(11, index =>
      index === 5 || index === 6
        ? ''
        : fillPath(
            `M${index * 38 - 4} 250V124l14-14 14 14V250z`,
            index % 2 ? '#c99a62' : '#bd8c55',
          ),
    ) +
    fillPath('M170 268l120-16 17 10-14 14-120 16z', '#d6ab76') +
    fillPath('M224 250v-44l8 10 7-18 6 14 7-6v44z', '#bd8c55'),
  leakingPipe:
    TILED_ROOM +
    drawBox(266, 20, 108, 212, '#fbfcfd', 22) +
    drawOval(320, 74, 19, 19, '#55626d') +
    drawOval(320, 74, 15, 15, '#fff') +
    strokePath('M320 74l-9 6', '#d12f2f', 2) +
    strokePath('M60 0V110H260', '#c0763f', 16) +
    drawBox(142, 96, 36, 28, '#c9a94c', 4) +
    strokePath('M160 94V80M142 78h36', '#d12f2f', 6) +
    repeatShape(3, index => fillPath(`M160 ${132 + index * 38}c14 20-14 20 0 0z`, '#3c9ad6')) +
    drawPuddle(165, 262, 110),
  fallenTree:
    OUTDOORS +
    fillPath('M180 154h44L340 300H60z', '#a5a7a6') +
    drawOval(200, 236, 150, 10, '#0002') +
    strokePath('M44 222L290 196M190 206l50-48', '#6f4b2e', 22) +
    drawOval(42, 220, 17, 32, '#513620') +
    repeatShape(7, index =>
      drawOval(246 + index * 18, 160 + (index % 3) * 24, 36, 28, index % 2 ? '#3f7a43' : '#54924f'),
    ) +
    drawCone(130, 286) +
    drawCone(270, 286),
  hotTub:
    OUTDOORS +
    drawBox(0, 206, 400, 94, '#c7a173') +
    repeatShape(5, index => strokePath(`M0 ${214 + index * 19}H400`, '#a98456', 2)) +
    fillPath('M80 150V240c20 44 220 44 240 0V150z', '#8a5a36') +
    strokePath('M81 222c20 42 218 42 238 0', '#c6ccd1', 4) +
    drawOval(200, 150, 124, 40, '#f1f4f6') +
    drawOval(200, 152, 106, 29, '#72c6dc') +
    repeatShape(9, index => drawOval(128 + index * 18, 142 + (index % 3) * 10, 7, 2.5, '#e3f7fb')),
  swing:
    OUTDOORS +
    drawOval(200, 258, 180, 30, '#b5654a') +
    strokePath('M46 262L80 60l30 190M354 262L320 60l-30 190', '#2f6db3', 9) +
    strokePath('M76 60H324', '#f2b82e', 11) +
    strokePath('M132 66V206M180 66V206M224 66V206M272 66V130', '#5d6871', 2.5) +
    strokePath('M128 208h56M224 206l14 44', '#c92f2f', 8) +
    drawCone(282, 282),
  extinguisher:
    TILED_ROOM +
    drawBox(258, 54, 76, 96, '#cf2a2a', 4) +
    repeatShape(4, index => drawBox(268, 70 + index * 18, 56, 7, '#fff', 2)) +
    drawBox(140, 92, 74, 168, '#d92d2d', 26) +
    drawBox(140, 150, 74, 62, '#f7edcf') +
    repeatShape(3, index => drawBox(152, 163 + index * 14, 50, 5, '#55626d', 2)) +
    drawBox(167, 70, 20, 26, '#aab3ba') +
    strokePath('M168 70l52-18M170 72h48M166 84c-54 0-50 70-46 124', '#232b33', 7),
  waterTest:
    TILED_ROOM +
    drawBox(0, 150, 400, 76, '#63bde0') +
    drawBox(112, 66, 176, 196, '#fff', 12) +
    ['#d6336c', '#e8590c', '#f08c00', '#f5b82e', '#f7dc6f']
      .map((color, index) => drawBox(212, 86 + index * 33, 56, 25, color, 4))
      .join('') +
    drawBox(136, 50, 52, 196, '#dfe8ec', 12) +
    drawBox(141, 100, 42, 141, '#d6336c', 9) +
    drawBox(132, 38, 60, 22, '#2f6db3', 5),
};

export type PhotoScene = keyof typeof PHOTO_SCENES;
