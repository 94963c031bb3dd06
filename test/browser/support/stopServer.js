export default function stopServer() {
  return globalThis.devServer.close()
}
