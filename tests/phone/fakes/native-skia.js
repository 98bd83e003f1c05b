const types = require('@shopify/react-native-skia/lib/commonjs/skia/types')
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web')
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const { Component } = require('react')

class SkiaPictureView extends Component {
  nativeId = 7
  render () { return null }
}

// Stands in for the library, with its own WebAssembly build as the native half. Await `start()` before drawing.
module.exports = {
  ...types,
  __esModule: true,
  SkiaPictureView,
  async start () {
    global.CanvasKit = await startCanvasKit()
    global.SkiaViewApi = { setJsiProperty () {} }
    module.exports.Skia = JsiSkApi(global.CanvasKit)
  }
}
