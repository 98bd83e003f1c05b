/* global jest */

export const PHONES = ['ios', 'android']

/**
 * Starts a fresh set of modules as on that phone, and returns its `react-native`.
 * Install the fakes on it, then `require` the module under test.
 */
export function onPhone (os) {
  jest.resetModules()
  const reactNative = require('react-native')
  reactNative.Platform.OS = os
  return reactNative
}
