import { test as base, expect, type Page } from '@playwright/test';
import { resolve } from 'node:path';

import { createSchool, getApiPort, PASSWORD } from './server';

const SCREENSHOT_DIRECTORY = resolve(__dirname, '../../output/screenshots');
// The default viewport and colour scheme come last, so that a capture restores them.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const ANIMATION_DURATION_MS = 300;

/** Messages that the browser or react-native-web logs, and a phone does not. */
const PREVIEW_ONLY_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
  /Disconnected from Metro/,
];

/** Drives the browser preview by accessible names. */
export class Preview {
  constructor(readonly page: Page) {}

  async open() {
    await this.page.goto(`/?apiPort=${getApiPort()}`);
  }

  /** Creates a school from `scenario`, signs in as `username` and returns the school's code. */
  async openSignedIn(scenario: string, username: string) {
    const schoolCode = await createSchool(scenario);
    await this.open();
    await this.enterSchoolCode(schoolCode);
    await this.submitCredentials(username);
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
    return schoolCode;
  }

  async enterSchoolCode(schoolCode: string) {
    await this.fillField('School code', schoolCode);
    await this.pressButton('Continue');
  }

  async submitCredentials(username: string, password = PASSWORD) {
    await this.fillField('Username', username);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  /** Presses the first button whose accessible name contains `name`. */
  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name }).first().click();
  }

  async pressTab(name: string | RegExp) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Presses `buttonName` and answers the file picker that it opens. */
  async pickFiles(buttonName: string, files: { name: string; mimeType: string; buffer: Buffer }[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Draws a landscape of 4032 × 3024 pixels, as a phone's camera takes, for `pickFiles`. */
  async createPhoto(name: string, skyColor = 'skyblue') {
    const dataUrl = await this.page.evaluate((background) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
      const context = canvas.getContext('2d');
      for (const [color, x, y, radius] of [
        [background, 2000, 1500, 3000],
        ['gold', 3000, 750, 380],
        ['mediumseagreen', 800, 3700, 2000],
        ['seagreen', 3300, 4500, 2500],
      ]) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(x, y, radius, 0, 2 * Math.PI);
        context.fill();
      }
      return canvas.toDataURL('image/jpeg');
    }, skyColor);
    return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
  }

  /** Locates `text` on the topmost screen. */
  getText(text: string | RegExp) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposedElements).filter({ visible: true }).first();
  }

  /** Scrolls the list in the middle of the screen by `distance` points. */
  async scrollBy(distance: number) {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async captureScreen(name: string, expectedText: string | RegExp) {
    await expect(this.getText(expectedText)).toBeVisible();
    await this.saveScreenshots(name);
  }

  /** Saves the screen at both sizes in both colour schemes. */
  async saveScreenshots(name: string) {
    for (const viewport of VIEWPORTS) {
      await this.page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(ANIMATION_DURATION_MS);
        const path = `${SCREENSHOT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`;
        await this.page.screenshot({ path });
      }
    }
  }
}

/** Provides `preview`, and fails a test during which the app logs an error or a warning. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await runTest(new Preview(page));
    expect(
      messages.filter((text) => !PREVIEW_ONLY_MESSAGES.some((pattern) => pattern.test(text))),
    ).toEqual([]);
  },
});

export { expect };
