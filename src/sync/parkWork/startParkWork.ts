import type { AppStore } from '../../store/store';
import type { StoreContext } from '../../store/context';

export async function startParkWork(_store: AppStore, _context: StoreContext): Promise<void> {}
