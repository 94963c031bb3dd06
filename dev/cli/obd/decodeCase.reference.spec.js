import { describeWithReferenceFile } from '../../../test/support/referenceData'
import { decodeCase } from './decodeCase'

describeWithReferenceFile('replies that broke other scanners', 'obd/replies.json', text => {
  it.each(JSON.parse(text))('decodes $id', replyCase => {
    expect(decodeCase(replyCase)).toEqual(replyCase.expected)
  })
})
