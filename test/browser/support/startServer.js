import { startDevServer } from '../../../dev/automation/servers'

export default async function startServer() {
  globalThis.devServer = await startDevServer()
  process.env.DEV_SERVER_URL = globalThis.devServer.url
}
