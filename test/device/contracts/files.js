/** `createSubject` returns `{ files, controls }` with no file stored. */
export function declareFilesContract(createSubject) {
  let files
  let controls

  beforeEach(async () => {
    ;({ files, controls } = createSubject())
    await files.writeTextFile('reports', 'scan.txt', 'Škoda')
  })

  it('lists the files of a directory with their sizes in bytes', async () => {
    expect(await files.listFiles('reports')).toEqual([{ name: 'scan.txt', sizeBytes: 6 }])
  })

  it('lists a missing directory as empty', async () => {
    expect(await files.listFiles('clips')).toEqual([])
  })

  it('gives an absolute path with no URL scheme', () => {
    expect(files.getPath('clips', 'a.mp4')).toMatch(/^\/(\S+\/)?clips\/a\.mp4$/)
  })

  it('replaces the text of an existing file', async () => {
    await files.writeTextFile('reports', 'scan.txt', 'VW')
    expect(await files.getFileSize('reports', 'scan.txt')).toBe(2)
  })

  it('keeps the files of a directory that is ensured again', async () => {
    await files.ensureDirectory('reports')
    expect(await files.listFiles('reports')).toHaveLength(1)
  })

  it('gives null as the size of a deleted file', async () => {
    await files.deleteFile('reports', 'scan.txt')
    expect(await files.getFileSize('reports', 'scan.txt')).toBeNull()
  })

  it('deletes one directory and leaves the other', async () => {
    await files.writeTextFile('clips', 'a.mp4', 'video')
    await files.deleteDirectory('reports')
    expect(await files.listFiles('reports')).toHaveLength(0)
    expect(await files.listFiles('clips')).toHaveLength(1)
  })

  it('succeeds in deleting what is missing', async () => {
    await expect(files.deleteFile('clips', 'a.mp4')).resolves.toBeUndefined()
    await expect(files.deleteDirectory('clips')).resolves.toBeUndefined()
  })

  it.each([3e9, null])('reports a free space of %p bytes', async freeBytes => {
    controls.setFreeBytes(freeBytes)
    expect(await files.getFreeBytes()).toBe(freeBytes)
  })
}
