import { spawnSync } from 'node:child_process'

import { devDependencies } from '../../package.json'
import { getProjectPath } from '../native/projectFiles'
import { HERMES_GAPS } from './hermesGaps'
import { buildReleaseBundle, getOwner } from './releaseBundle'

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }
const HERMESC_PATH = getProjectPath(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc'
)
const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64'
const describeWithHermesc = isLinuxOnArm ? describe.skip : describe

describe.each(['android', 'ios'])('%s release bundle', platform => {
  let bundle

  beforeAll(() => {
    bundle = buildReleaseBundle(platform)
  })

  describeWithHermesc('hermesc, which is not published for Linux on Arm', () => {
    it('compiles it to bytecode', () => {
      const args = [
        '-emit-binary',
        '-O',
        '-w',
        '-out',
        `${bundle.bundlePath}.hbc`,
        bundle.bundlePath
      ]
      expect(spawnSync(HERMESC_PATH, args, { encoding: 'utf8' })).toMatchObject({
        status: 0,
        stderr: ''
      })
    })
  })

  it('holds the app and its adapters', () => {
    expect(bundle.sourcePaths).toEqual(
      expect.arrayContaining(['index.js', 'src/App.jsx', 'src/device/index.js'])
    )
  })

  it('holds nothing from dev/ or test/, and no spec', () => {
    const developmentPattern = /^(dev|test)\/|^src\/.*\.spec\./
    expect(bundle.sourcePaths.filter(path => developmentPattern.test(path))).toEqual([])
  })

  it("holds no development dependency but Babel's helpers", () => {
    const owners = [...new Set(bundle.sourcePaths.map(getOwner))]
    expect(owners.filter(owner => owner in devDependencies)).toEqual(['@babel/runtime'])
  })

  it("has no network call in the app's own code", () => {
    const owners = bundle.findOwners(/\b(fetch\(|XMLHttpRequest|WebSocket)/g)
    expect(owners).toContain('react-native')
    expect(owners.filter(owner => owner.startsWith('src/'))).toEqual([])
  })

  it.each(HERMES_GAPS)('has no unreviewed use of $feature', ({ pattern, safeOwners }) => {
    expect(bundle.findOwners(pattern)).toEqual(Object.keys(safeOwners).sort())
  })
})
