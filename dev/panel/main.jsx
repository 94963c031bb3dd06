import { useEffect, useRef, useState } from 'react'
import { createRoot } from 'react-dom/client'

import { loadFonts } from '../browser/fonts'
import { SelectControl } from './controls'
import { PHONE_SIZES, PhoneFrame } from './PhoneFrame'

// Each file of sections/ exports `order`, `title` and a `Section` that takes `{ device, relaunch }`.
const SECTIONS = Object.values(import.meta.glob('./sections/*.jsx', { eager: true })).sort(
  (first, second) => first.order - second.order
)

function DevPage() {
  const iframeRef = useRef(null)
  const [launch, setLaunch] = useState({ device: null, count: 0 })
  const [sizeName, setSizeName] = useState(Object.keys(PHONE_SIZES)[0])

  useEffect(() => {
    const handleLaunch = event =>
      setLaunch(({ count }) => ({ device: event.detail, count: count + 1 }))
    window.addEventListener('phonelaunch', handleLaunch)
    return () => window.removeEventListener('phonelaunch', handleLaunch)
  }, [])

  const relaunch = () => iframeRef.current.contentWindow.location.reload()

  return (
    <>
      <PhoneFrame iframeRef={iframeRef} device={launch.device} size={PHONE_SIZES[sizeName]} />
      <aside key={launch.count}>
        <h1>Glowline simulator</h1>
        <SelectControl
          label="Screen"
          options={Object.keys(PHONE_SIZES).map(name => ({ value: name, label: name }))}
          value={sizeName}
          onChange={setSizeName}
        />
        {launch.device &&
          SECTIONS.map(({ title, Section }) => (
            <section key={title} aria-label={title}>
              <h2>{title}</h2>
              <Section device={launch.device} relaunch={relaunch} />
            </section>
          ))}
      </aside>
    </>
  )
}

loadFonts()
createRoot(document.getElementById('root')).render(<DevPage />)
