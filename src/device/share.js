import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import Share from 'react-native-share'

import { CodedError } from '../tools/codedError'

const SAVE_TO_PHOTO_LIBRARY = 'com.apple.UIKit.activity.SaveToCameraRoll'

const getFileUrl = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`

export function createShare() {
  return {
    async shareFile({ path, mimeType, title }) {
      // The library would open the share sheet for a missing file.
      if (!(await RNFS.exists(path))) {
        throw new CodedError('SHARE_FAILED', `No file at path "${path}"`)
      }
      try {
        await Share.open({
          url: getFileUrl(path),
          type: mimeType,
          title,
          failOnCancel: false,
          ...Platform.select({ ios: { excludedActivityTypes: [SAVE_TO_PHOTO_LIBRARY] } })
        })
      } catch (cause) {
        throw new CodedError('SHARE_FAILED', cause.message, { cause })
      }
    }
  }
}
