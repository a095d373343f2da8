import { expect, type Page } from '@playwright/test';

import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';

import { createEntryText, CRISIS_ENTRY } from '../test/entry-text';
import { SAMPLE_ENTRIES } from '../test/sample-history';
import {
  getEntryInput,
  openTab,
  submitEntry,
  swipe,
  swipeBack,
  tapButton,
  tapNextCard,
  waitForCard,
} from './actions';
import { type AppSetup, openApp } from './open-app';

/** One screen in one state. Screenshots and the accessibility tests both walk this list. */
export interface Scenario {
  setup?: AppSetup;
  act?: (page: Page) => Promise<unknown>;
  /** Text that shows once the state is reached. */
  expectedText: string | RegExp;
  /** Also captured on a small phone, on a tablet and with large text. */
  isMain?: boolean;
}

const [REVOLUTIONARIES, CREATORS] = VOICE_PACKS.map((pack) => pack.productId);
const PRO = { ownedProductIds: [PRO_PRODUCT_ID] };
const HISTORY = { path: '/history', submissionCount: 12 };
const STORE = { path: '/store' };
const LOCKED: AppSetup = {
  settings: { isAppLockEnabled: true },
  devSettings: { authentication: 'failure' },
};

const typeEntry = (text: string) => (page: Page) => getEntryInput(page).fill(text);
const submitCrisis = (page: Page) => submitEntry(page, CRISIS_ENTRY);
const tap = (name: string | RegExp) => (page: Page) => tapButton(page, name);
const tapRole = (role: 'switch' | 'checkbox', name: string) => (page: Page) =>
  page.getByRole(role, { name, exact: true }).tap();
const search = (query: string) => (page: Page) => page.getByRole('textbox').fill(query);
const subscribe = tap(/Subscribe/);
const runSteps =
  (...steps: ((page: Page) => Promise<unknown>)[]) =>
  async (page: Page) => {
    for (const step of steps) await step(page);
  };

function createModelScenario(
  modelFault: NonNullable<AppSetup['devSettings']>['modelFault'],
  expectedText: string,
): Scenario {
  return { setup: { devSettings: { modelFault } }, expectedText };
}

function createStoreScenario(
  billingMode: NonNullable<AppSetup['devSettings']>['billingMode'],
  expectedText: string,
  act?: Scenario['act'],
): Scenario {
  return { setup: { ...STORE, devSettings: { billingMode } }, act, expectedText };
}

export const SCENARIOS: Record<string, Scenario> = {
  onboarding: {
    setup: { settings: { disclaimerAccepted: false } },
    expectedText: 'I understand',
    isMain: true,
  },
  unsupported: {
    setup: { devSettings: { deviceMemory: '4GB' } },
    expectedText: 'Unsupported device',
    isMain: true,
  },
  locked: { setup: LOCKED, expectedText: 'Otherwise is locked', isMain: true },
  'locked-help': { setup: LOCKED, act: tap('Get help now'), expectedText: 'Helplines by country' },
  'settings-unreadable': {
    setup: { devSettings: { storageFault: 'read' } },
    expectedText: 'could not be read',
  },
  'not-found': { setup: { path: '/unknown' }, expectedText: 'no such page' },

  'write-empty': { expectedText: 'Ready' },
  write: { act: typeEntry(SAMPLE_ENTRIES[0]), expectedText: '28 / 20–50', isMain: true },
  'write-pro': {
    setup: PRO,
    act: typeEntry('My sister has not answered'),
    expectedText: 'will answer',
    isMain: true,
  },
  'write-too-many-words': {
    act: typeEntry(createEntryText({ wordCount: 64 })),
    expectedText: 'Use 20–50 words',
  },
  'write-too-long': {
    act: typeEntry('Aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaah '.repeat(22)),
    expectedText: 'too long',
  },
  'write-crisis': {
    act: typeEntry('i want to die'),
    expectedText: 'Talk to someone now',
    isMain: true,
  },
  'write-draft-toast': {
    setup: { devSettings: { storageFault: 'write' } },
    act: typeEntry(SAMPLE_ENTRIES[1]),
    expectedText: 'draft could not be saved',
  },
  'model-preparing': createModelScenario('slowPrepare', 'Setting up'),
  'model-loading': createModelScenario('slowLoad', 'Waking the voices'),
  'model-out-of-memory': {
    ...createModelScenario('outOfMemory', 'Close other apps and retry'),
    isMain: true,
  },
  'model-no-storage': createModelScenario('insufficientStorage', 'Free up'),
  'model-missing': createModelScenario('modelMissing', 'model is missing'),
  'model-damaged': createModelScenario('modelDamaged', 'model is damaged'),
  'model-killed': {
    setup: { storedEntries: { 'model-load-marker': '{"formatVersion":1,"data":true}' } },
    expectedText: 'cut short',
  },

  reader: {
    act: runSteps(submitEntry, tapNextCard, (page) => waitForCard(page, 1)),
    expectedText: '2 of 5',
    isMain: true,
  },
  'reader-long-text': {
    setup: { devSettings: { generatorFault: 'longText' } },
    act: submitEntry,
    expectedText: 'The end.',
    isMain: true,
  },
  'reader-waiting': {
    setup: { devSettings: { modelFault: 'slowLoad' } },
    act: submitEntry,
    expectedText: 'Waiting for the model',
  },
  'reader-model-error': {
    setup: { devSettings: { modelFault: 'outOfMemory' } },
    act: submitEntry,
    expectedText: 'Paused until',
  },
  'reader-streaming': {
    setup: { ...PRO, devSettings: { generatorPace: 'slow' } },
    act: runSteps(submitEntry, (page) =>
      expect(page.getByTestId('streaming-text')).toHaveText(/(\S+ ){14}/),
    ),
    expectedText: 'Writing…',
    isMain: true,
  },
  'reader-failed': {
    setup: { ...PRO, devSettings: { generatorFault: 'throwOnSecondCall' } },
    act: runSteps(submitEntry, tapNextCard),
    expectedText: 'train of thought',
  },
  'reader-withheld': {
    setup: { devSettings: { generatorFault: 'unsafeText' } },
    act: submitEntry,
    expectedText: 'held back',
  },
  'reader-entry-sheet': {
    act: runSteps(submitEntry, tap('Read your thought in full')),
    expectedText: /^Your thought$/,
  },
  'reader-upsell-sheet': {
    act: runSteps(submitEntry, tapNextCard, (page) => waitForCard(page, 1), swipeBack),
    expectedText: 'Go back with Pro',
    isMain: true,
  },
  'reader-closing': {
    act: runSteps(submitEntry, (page) => tapNextCard(page, 5)),
    expectedText: 'See all 20 with Pro',
    isMain: true,
  },
  'reader-crisis': {
    act: runSteps(submitCrisis, tap('Continue to perspectives')),
    expectedText: '1 of 5',
    isMain: true,
  },

  crisis: { act: submitCrisis, expectedText: 'This sounds heavy', isMain: true },
  'crisis-other-region': {
    setup: { devSettings: { region: 'FR' } },
    act: submitCrisis,
    expectedText: 'local emergency number',
  },
  'crisis-link-failed': {
    setup: { devSettings: { region: 'GB', links: 'fail' } },
    act: runSteps(submitCrisis, tap('Call 116 123')),
    expectedText: 'could not start the call',
  },
  'crisis-helplines-sheet': {
    act: runSteps(submitCrisis, tap('Helplines in other countries')),
    expectedText: 'Australia',
  },
  'crisis-grounding-sheet': {
    act: runSteps(submitCrisis, tap('Try a grounding exercise')),
    expectedText: 'both feet',
  },
  help: { setup: { path: '/help' }, expectedText: 'Helplines by country', isMain: true },

  history: { setup: HISTORY, expectedText: 'Today', isMain: true },
  'history-empty': { setup: { path: '/history' }, expectedText: 'Nothing here yet' },
  'history-off': {
    setup: { path: '/history', settings: { keepHistory: false } },
    expectedText: 'History is off',
  },
  'history-loading': {
    setup: { ...HISTORY, devSettings: { storageFault: 'slowHistoryRead' } },
    expectedText: 'History',
  },
  'history-failed': {
    setup: { ...HISTORY, devSettings: { storageFault: 'historyRead' } },
    expectedText: 'could not be read',
  },
  'history-unreadable': {
    setup: { ...HISTORY, storedEntries: { 'submission:2099:unreadable': '{' } },
    expectedText: 'could not be opened',
  },
  'history-search': { setup: HISTORY, act: search('galaxies'), expectedText: 'The Nihilist' },
  'history-no-results': { setup: HISTORY, act: search('zeppelin'), expectedText: 'No matches' },
  'history-saved': {
    setup: HISTORY,
    act: tapRole('checkbox', 'Saved'),
    expectedText: 'The Nihilist',
  },
  'history-delete-dialog': {
    setup: HISTORY,
    act: (page) => swipe(page.getByTestId('history-row').first(), { x: -160 }),
    expectedText: 'Delete this thought?',
  },
  'history-delete-all-dialog': {
    setup: HISTORY,
    act: tap('Delete all'),
    expectedText: 'Delete all history?',
    isMain: true,
  },
  'history-reader': {
    setup: HISTORY,
    act: (page) => page.getByTestId('history-row').first().tap(),
    expectedText: 'Run again',
    isMain: true,
  },
  'history-reader-missing': { setup: { path: '/submission/unknown' }, expectedText: 'not here' },

  store: { setup: { ...STORE, ownedProductIds: [CREATORS] }, expectedText: '$4.99', isMain: true },
  'store-subscribed': {
    setup: { ...STORE, ownedProductIds: [PRO_PRODUCT_ID, REVOLUTIONARIES] },
    expectedText: 'You are subscribed',
  },
  'store-loading': createStoreScenario('verySlow', 'Loading'),
  'store-offline': createStoreScenario('offline', 'Store unavailable offline'),
  'store-product-missing': createStoreScenario('productMissing', 'Unavailable'),
  'store-purchasing': createStoreScenario('slow', '$4.99', subscribe),
  'store-refused-toast': createStoreScenario('refuse', 'declined', subscribe),
  'store-cancelled-toast': createStoreScenario('cancel', 'Purchase cancelled', subscribe),
  'store-pending-toast': createStoreScenario('pending', 'waiting for approval', subscribe),
  'store-purchased-toast': createStoreScenario('normal', 'Otherwise Pro unlocked', subscribe),
  'store-restore-toast': createStoreScenario(
    'normal',
    'No purchases found',
    tap('Restore purchases'),
  ),
  personas: {
    setup: { ...PRO, path: '/personas' },
    act: tapRole('switch', 'Your Grandma'),
    expectedText: '19 of 20',
    isMain: true,
  },
  'personas-packs': {
    setup: { path: '/personas', ownedProductIds: [PRO_PRODUCT_ID, REVOLUTIONARIES] },
    act: (page) => page.getByTestId('pack-creators').scrollIntoViewIfNeeded(),
    expectedText: 'Creators',
  },
  'personas-last-toast': {
    setup: { ...PRO, path: '/personas', settings: { selectedPersonaIds: ['dog'] } },
    act: tapRole('switch', 'Your Dog'),
    expectedText: 'at least one',
  },

  settings: {
    act: (page) => openTab(page, 'Settings'),
    expectedText: 'Keep history',
    isMain: true,
  },
  'settings-model-error': {
    setup: { path: '/settings', devSettings: { modelFault: 'insufficientStorage' } },
    act: (page) => page.getByText('Taking care').scrollIntoViewIfNeeded(),
    expectedText: 'Not enough storage',
  },
  'settings-history-dialog': {
    setup: { path: '/settings' },
    act: tapRole('switch', 'Keep history'),
    expectedText: 'Turn off history?',
  },
  appearance: { setup: { path: '/appearance' }, expectedText: 'Ink on parchment' },
  privacy: { setup: { path: '/privacy' }, expectedText: 'What stays here' },
  terms: { setup: { path: '/terms' }, expectedText: 'Voice packs' },
  about: { setup: { path: '/about' }, expectedText: 'Version 1' },
  'about-licence-sheet': {
    setup: { path: '/about' },
    act: tap('Qwen3 1.7B'),
    expectedText: 'Apache License',
  },
};

const TRANSITION_MS = 600;

export async function reachScenario(page: Page, { setup, act, expectedText }: Scenario) {
  await openApp(page, setup);
  await act?.(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(TRANSITION_MS);
}
