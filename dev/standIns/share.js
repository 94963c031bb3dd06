import { CodedError } from '../../src/tools/codedError'
import { createObservable } from './observable'

export function createShareStandIn({ files }) {
  const sharedFiles = createObservable([])
  return {
    async shareFile(request) {
      const file = files.controls.readFile(request.path)
      if (!file) throw new CodedError('SHARE_FAILED', `No file at path "${request.path}"`)
      sharedFiles.setValue([...sharedFiles.getValue(), { ...request, content: file.content }])
    },
    controls: { sharedFiles }
  }
}
