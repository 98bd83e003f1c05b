module.exports = {
  testDir: 'tests/e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 10000 },
  reporter: 'list'
}
