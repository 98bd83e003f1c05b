import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { test as base, expect } from '@playwright/test'
import { driveApp } from './app'
import { serveBuild, writeMicrophoneFile } from './browser'

export { expect }

/** The `app` fixture, for a test that needs a second one. */
export async function useApp ({ site: { url, folder, microphoneFile } }, use) {
  const app = driveApp({ url, microphoneFile, profile: fs.mkdtempSync(path.join(folder, 'profile-')) })
  await use(app)
  await app.close()
  fs.rmSync(app.profile, { recursive: true, force: true })
  expect(app.errors).toEqual([])
}

/** Gives each test `app`, on a new profile and not yet open. An uncaught error in the page fails the test. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  site: [async ({}, use) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pins-'))
    const server = await serveBuild()
    await use({ url: server.url, folder, microphoneFile: writeMicrophoneFile(folder) })
    server.close()
    fs.rmSync(folder, { recursive: true, force: true })
  }, { scope: 'worker' }],

  app: useApp
})
