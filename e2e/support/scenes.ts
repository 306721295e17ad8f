import AxeBuilder from '@axe-core/playwright';
import type { APIRequestContext, Page } from '@playwright/test';
import type { TestRole } from '../../dev/testLogins';
import type { Accounts, TestUser } from './Accounts';
import { captureScreen, type Theme } from './captureScreen';
import { expect, test } from './fixtures';
import type { Inbox } from './Inbox';
import type { Phone } from './Phone';
import { getSeededUser } from './seededUsers';

/**
 * A seeded login; the admin of a new organisation with one park and no records; a user with no
 * organisation; or nobody.
 */
type SceneRole = TestRole | 'emptyOrganisation' | 'newUser' | 'signedOut';

export interface SceneContext {
  page: Page;
  phone: Phone;
  inbox: Inbox;
  accounts: Accounts;
  user: TestUser | undefined;
}

interface Scene {
  /** In kebab case; part of the file name. */
  name: string;
  role: SceneRole;
  /** Runs before the app opens: create data, stall or fail requests, deny a permission. */
  prepare?(context: SceneContext): Promise<unknown>;
  /** Goes from the app's first screen to the state to capture. */
  navigate?(context: SceneContext): Promise<unknown>;
  /** Turns airplane mode on once the screen has loaded. */
  isOffline?: boolean;
}

const OUTPUT_DIRECTORY = 'build/screenshots';
const THEMES: Theme[] = ['light', 'dark'];
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '320,390').split(',').map(Number);
const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);
const FILE_SUFFIX = TEXT_SCALE === 1 ? '.png' : `-text${TEXT_SCALE}x.png`;

async function getSceneUser(role: SceneRole, accounts: Accounts, request: APIRequestContext) {
  switch (role) {
    case 'signedOut':
      return undefined;
    case 'newUser':
      return accounts.signIn();
    case 'emptyOrganisation':
      return (await accounts.createOrganisation()).admin;
    default:
      return getSeededUser(request, role);
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Returns the "loading" and "error" scenes of a screen that requests `pathPrefix`. */
export function buildRequestScenes(
  pathPrefix: string,
  scene: Pick<Scene, 'role' | 'navigate'>,
): Scene[] {
  return [
    { ...scene, name: 'loading', prepare: ({ phone }) => phone.stallRequests(pathPrefix) },
    { ...scene, name: 'error', prepare: ({ phone }) => phone.failRequests(pathPrefix) },
  ];
}

/** Declares one test per scene, which captures it in each theme and width and runs axe on it. */
export function defineScenes(area: string, scenes: Scene[]): void {
  for (const { name, role, prepare, navigate, isOffline } of scenes) {
    test(`${area}-${name}`, async ({ page, phone, inbox, accounts, request }) => {
      const user = await getSceneUser(role, accounts, request);
      const context = { page, phone, inbox, accounts, user };
      await prepare?.(context);
      await phone.openApp(user);
      await phone.setTextScale(TEXT_SCALE);
      await navigate?.(context);
      await phone.waitUntilIdle();
      if (isOffline) {
        await phone.setAirplaneMode(true);
      }

      for (const theme of THEMES) {
        for (const width of WIDTHS) {
          const path = `${OUTPUT_DIRECTORY}/${area}-${name}-${theme}-${width}${FILE_SUFFIX}`;
          await captureScreen(page, { theme, width, path });
        }
        expect.soft(await listSeriousViolations(page), `axe in the ${theme} theme`).toEqual([]);
      }
    });
  }
}
