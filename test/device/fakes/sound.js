// Fake of react-native-sound. It loads only files that the native projects contain.
import { existsSync } from 'node:fs'
import path from 'node:path'

import { Platform } from 'react-native'

const RESOURCE_DIRECTORIES = { android: 'android/app/src/main/res/raw', ios: 'ios/Glowline' }

export const soundFake = {
  reset() {
    Object.assign(soundFake, {
      category: null,
      playbacks: [],
      loadedCount: 0,
      canLoad: true,
      canStartPlayback: true
    })
  }
}
soundFake.reset()

export default class Sound {
  static get MAIN_BUNDLE() {
    return path.join(__dirname, '../../..', RESOURCE_DIRECTORIES[Platform.OS])
  }

  static setCategory(name, mixWithOthers = false) {
    soundFake.category = { name, mixWithOthers }
  }

  constructor(fileName, basePath, onLoad) {
    Promise.resolve().then(() => {
      this.isLoaded = soundFake.canLoad && existsSync(path.join(basePath, fileName))
      if (this.isLoaded) soundFake.loadedCount++
      onLoad(this.isLoaded ? null : { code: -1, message: 'resource not found' })
    })
  }

  play(onEnd) {
    if (!this.isLoaded) {
      onEnd(false)
    } else if (soundFake.canStartPlayback) {
      soundFake.playbacks.push({ category: soundFake.category })
      Promise.resolve(true).then(onEnd)
    }
  }

  release() {
    if (this.isLoaded) soundFake.loadedCount--
    this.isLoaded = false
  }
}
