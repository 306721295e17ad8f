import { G, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** A risk matrix on a clipboard. */
export function RiskDrawing() {
  return (
    <>
      <Rect x={8} y={8} width={32} height={35} rx={4} fill={PALETTE.white} />
      <Rect x={17} y={5} width={14} height={6} rx={2} fill={PALETTE.slateLight} />
      <G stroke="none">
        <Rect x={13} y={16} width={6.6} height={6.6} rx={1.5} fill={PALETTE.yellow} />
        <Rect x={20.7} y={16} width={6.6} height={6.6} rx={1.5} fill={PALETTE.red} />
        <Rect x={28.4} y={16} width={6.6} height={6.6} rx={1.5} fill={PALETTE.red} />
        <Rect x={13} y={23.7} width={6.6} height={6.6} rx={1.5} fill={PALETTE.green} />
        <Rect x={20.7} y={23.7} width={6.6} height={6.6} rx={1.5} fill={PALETTE.yellow} />
        <Rect x={28.4} y={23.7} width={6.6} height={6.6} rx={1.5} fill={PALETTE.red} />
        <Rect x={13} y={31.4} width={6.6} height={6.6} rx={1.5} fill={PALETTE.green} />
        <Rect x={20.7} y={31.4} width={6.6} height={6.6} rx={1.5} fill={PALETTE.green} />
        <Rect x={28.4} y={31.4} width={6.6} height={6.6} rx={1.5} fill={PALETTE.yellow} />
      </G>
    </>
  );
}
