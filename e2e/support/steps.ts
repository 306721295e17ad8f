import { pressButtons, type ButtonName } from './buttons';
import type { SceneContext } from './scenes';

/** The name of a button to press, or any other action. */
export type Step = ButtonName | ((context: SceneContext) => Promise<unknown>);

/** Returns a scene's `navigate` function, which runs `steps` in order. */
export function chainSteps(...steps: Step[]) {
  return async (context: SceneContext) => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(context) : pressButtons(context.page, step));
    }
  };
}
