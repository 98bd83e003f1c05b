const { getDefaultConfig } = require('@react-native/metro-config')

module.exports = {
  ...getDefaultConfig(__dirname),
  // Babel writes both into the code, and Metro shares one cache between checkouts.
  cacheVersion: `${__dirname} ${process.env.MEDIA_STORE_URL}`
}
