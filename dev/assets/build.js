import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { launchChromium } from '../automation/phonePage'
import { createAlertToneWav } from './alertTone'
import { ALERT_TONE_PATHS, ICON_FILES } from './assetFiles'
import { createIconSvg } from './iconSvg'

function writeAsset(relativePath, bytes) {
  const outputPath = path.join(__dirname, '../..', relativePath)
  mkdirSync(path.dirname(outputPath), { recursive: true })
  writeFileSync(outputPath, bytes)
  console.log(relativePath)
}

async function buildAssets() {
  for (const tonePath of ALERT_TONE_PATHS) writeAsset(tonePath, createAlertToneWav())

  const browser = await launchChromium()
  try {
    const page = await browser.newPage({ viewport: { width: 1200, height: 1200 } })
    for (const icon of ICON_FILES) {
      await page.setContent(createIconSvg(icon))
      writeAsset(icon.path, await page.locator('svg').screenshot({ omitBackground: true }))
    }
  } finally {
    await browser.close()
  }
}

buildAssets()
