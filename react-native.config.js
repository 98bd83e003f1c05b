module.exports = {
  dependencies: {
    // Its iOS half needs a share extension. There, files arrive through the document types and Linking.
    'react-native-receive-sharing-intent': { platforms: { ios: null } }
  }
}
