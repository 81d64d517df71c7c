import {test as base, expect} from '@playwright/test';
import {serveBuiltPreview} from '../../dev/server/previewServer';
import {signInRider} from '../../dev/server/signInRider';
import {startTemporaryStack} from '../../dev/server/startTemporaryStack';
import {clickWhenSettled} from './clickWhenSettled';

export {expect};

export const PORTRAIT = {width: 390, height: 844};
export const SMALL_PORTRAIT = {width: 360, height: 640};
export const LANDSCAPE = {width: 844, height: 390};

function collectErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    // Chromium logs each refused or dropped request itself, also when the app handles it.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
}

function createPhoneDriver(page) {
  /** Runs `operation(phoneHandle, argument)` in the page. */
  async function evaluate(operation, argument) {
    return (await page.evaluateHandle(() => window.phone)).evaluate(operation, argument);
  }
  // Screens below the top one stay in the document, so lookups match visible elements only.
  const getText = text => page.getByText(text, {exact: true}).filter({visible: true});
  const getField = label => page.getByLabel(label, {exact: true}).filter({visible: true});
  const getButton = name => page.getByRole('button', {name, exact: true});

  return {
    page,
    evaluate,
    openAsGuest: () => page.goto('/phone.html'),
    /** Opens the app, signs in and waits for the first sync. */
    async signIn({email}) {
      await page.goto('/phone.html');
      await evaluate(async (phone, address) => {
        await phone.signIn(address);
        await phone.session.state.getSnapshot().account.sync.syncNow();
      }, email);
    },
    /** Kills the app and starts it again. */
    async restart() {
      // Store writes are asynchronous, so an immediate reload would race with them.
      await evaluate(phone =>
        phone.session.state
          .getSnapshot()
          .account?.flushStore()
          .catch(() => undefined),
      );
      await page.reload();
    },
    syncNow: () => evaluate(phone => phone.session.state.getSnapshot().account.sync.syncNow()),
    setOnline: isOnline =>
      evaluate((phone, value) => phone.simulator.isOnline.setValue(value), isOnline),
    setPermission: permission =>
      evaluate((phone, value) => phone.simulator.gps.permission.setValue(value), permission),
    advanceClock: durationMs => evaluate((phone, value) => phone.advanceClock(value), durationMs),
    emitFixes: fixes =>
      evaluate(
        (phone, text) => phone.simulator.gps.emitFixes(JSON.parse(text)),
        JSON.stringify(fixes),
      ),
    listActions: () => evaluate(phone => phone.simulator.actions.getSnapshot()),
    listNotifications: () =>
      evaluate(phone => phone.simulator.notifications.delivered.getSnapshot()),
    getText,
    getField,
    getButton,
    pressButton: name => clickWhenSettled(getButton(name)),
    pressDialogButton: name =>
      clickWhenSettled(page.getByRole('dialog').getByRole('button', {name, exact: true})),
    chooseOption: name => clickWhenSettled(page.getByRole('radio', {name, exact: true})),
    async fillFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) {
        await getField(label).fill(text);
      }
    },
    async pickFile(buttonName, file) {
      const chooser = page.waitForEvent('filechooser');
      await clickWhenSettled(getButton(buttonName));
      await (await chooser).setFiles(file);
    },
    openTab: name => page.getByRole('tab', {name, exact: true}).click(),
  };
}

export const test = base.extend({
  /** One real server and database for each worker. */
  stack: [
    async ({browserName: _}, provide) => {
      const stack = await startTemporaryStack();
      const preview = await serveBuiltPreview(stack);
      await provide({...stack, previewUrl: preview.url});
      await preview.stop();
      await stack.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: async ({stack}, provide) => {
    await provide(stack.previewUrl);
    stack.clock.offsetMs.setValue(0);
  },
  /** A new account, with API access for seeding and assertions. */
  rider: async ({stack}, provide) => provide(await signInRider(stack)),
  /** Fails the test on any console error or uncaught exception. */
  pageErrors: [
    async ({page}, provide) => {
      const errors = [];
      collectErrors(page, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
  phone: ({page}, provide) => provide(createPhoneDriver(page)),
  secondPhone: async ({browser, pageErrors}, provide) => {
    const page = await browser.newPage();
    collectErrors(page, pageErrors);
    await provide(createPhoneDriver(page));
    await page.close();
  },
});
