/** `createSubject` returns `{ share, files, getRequests }`. */
export function declareShareContract(createSubject) {
  it.each(['scan.txt', 'Škoda #2 100%?.txt'])('shares the file named "%s"', async name => {
    const { share, files, getRequests } = createSubject()
    await files.writeTextFile('reports', name, 'P0301')
    const path = files.getPath('reports', name)
    await share.shareFile({ path, mimeType: 'text/plain', title: 'Scan' })
    expect(getRequests()).toMatchObject([{ path, title: 'Scan' }])
  })

  it('rejects a missing file with SHARE_FAILED', async () => {
    const { share, files } = createSubject()
    const sharing = share.shareFile({
      path: files.getPath('clips', 'a.mp4'),
      mimeType: 'video/mp4'
    })
    await expect(sharing).rejects.toMatchObject({ code: 'SHARE_FAILED' })
  })
}
