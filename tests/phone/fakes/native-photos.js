/**
 * The native halves of the permissions, image-picker and crop-picker libraries.
 * `statuses` holds each permission that has been decided, and `files` the temporary files that exist.
 */
export function installNativePhotos ({ NativeModules, Platform }) {
  const isIos = Platform.OS === 'ios'
  const phone = { statuses: {}, answer: 'granted', asked: [], launched: [], files: new Set(), picked: null, cropError: null, cropOptions: null }
  const pathOf = uri => decodeURI(uri.replace('file://', ''))

  NativeModules.RNPermissions = {
    // Android's check cannot tell a refusal from a question not yet asked.
    async check (permission) {
      const status = phone.statuses[permission] ?? 'denied'
      return !isIos && status === 'blocked' ? 'denied' : status
    },
    async request (permission) {
      phone.asked.push(permission)
      return (phone.statuses[permission] ??= phone.answer)
    }
  }

  const launch = source => (options, callback) => {
    const uri = 'file:///tmp/picked%20photo.jpg'
    phone.launched.push(source)
    if (!phone.picked) phone.files.add(pathOf(uri))
    callback(phone.picked ?? { assets: [{ uri }] })
  }
  NativeModules.ImagePicker = { launchCamera: launch('camera'), launchImageLibrary: launch('library') }

  NativeModules.RNCImageCropPicker = {
    async openCropper (options) {
      phone.cropOptions = options
      const code = phone.files.has(pathOf(options.path)) ? phone.cropError : 'E_CROPPER_IMAGE_NOT_FOUND'
      if (code) throw Object.assign(new Error(code), { code })
      phone.files.add('/tmp/cropped.jpg')
      return { path: `${isIos ? '' : 'file://'}/tmp/cropped.jpg`, data: options.includeBase64 ? '/9j/' : null }
    },
    // Only Android takes a URI here.
    async cleanSingle (path) {
      if (!phone.files.delete(isIos ? path : path.replace('file://', ''))) throw new Error('File does not exist')
    }
  }
  return phone
}
