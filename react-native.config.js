const { existsSync, readFileSync } = require('node:fs')
const path = require('node:path')
const { parseEnv } = require('node:util')

// The file that react-native-config compiles into the app.
const envPath = path.resolve(__dirname, process.env.ENVFILE || '.env')
const { MAPBOX_TOKEN } = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {}

if (MAPBOX_TOKEN && !MAPBOX_TOKEN.startsWith('pk.')) {
  // The React Native CLI hides the message of an error thrown here.
  console.error(`MAPBOX_TOKEN in ${envPath} must be a public token, which starts with "pk."`)
  process.exit(1)
}

// On Android the Mapbox SDK initialises itself at process start, so a build that cannot show a map
// does not link it.
module.exports = {
  dependencies: MAPBOX_TOKEN
    ? {}
    : { '@rnmapbox/maps': { platforms: { android: null, ios: null } } }
}
