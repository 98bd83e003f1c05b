const path = require('node:path')

const folders = {
  '@core': 'src/core',
  '@device': 'src/device',
  '@formats': 'src/formats',
  '@locales': 'src/locales',
  '@styles': 'src/styles',
  '@views': 'src/views',
  '@components': 'src/views/components',
  '@layouts': 'src/views/layouts',
  '@pages': 'src/views/pages',
  '@tests': 'tests'
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {
      alias: Object.fromEntries(Object.entries(folders).map(([name, folder]) => [name, path.join(__dirname, folder)]))
    }],
    'react-native-worklets/plugin'
  ]
}
