import path from 'node:path'

const SHARED_OPTIONS = { configFile: path.join(__dirname, '../vite.config.mjs'), logLevel: 'error' }

const describeServer = server => ({
  url: server.resolvedUrls.local[0],
  close: () => server.close()
})

/** Starts what `npm run dev` starts, on a free port. */
export async function startDevServer() {
  const { createServer } = await import('vite')
  const server = await createServer({ ...SHARED_OPTIONS, server: { port: 0, watch: null } })
  return describeServer(await server.listen())
}

/** Builds the browser app for production and serves it on a free port. */
export async function startProductionServer() {
  const { build, preview } = await import('vite')
  await build(SHARED_OPTIONS)
  return describeServer(await preview({ ...SHARED_OPTIONS, preview: { port: 0 } }))
}
