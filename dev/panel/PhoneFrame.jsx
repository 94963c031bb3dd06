import { useEffect, useRef, useState } from 'react'

export const PHONE_SIZES = {
  '360 × 640': { width: 360, height: 640 },
  '412 × 915': { width: 412, height: 915 }
}

// Twice the width of the iframe's border in panel.css.
const BEZEL_SIZE = 24

function useElementSize(elementRef) {
  const [size, setSize] = useState({ width: Infinity, height: Infinity })

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setSize(entry.contentRect))
    observer.observe(elementRef.current)
    return () => observer.disconnect()
  }, [elementRef])

  return size
}

/** Turns with the app's orientation, and is drawn smaller if the window cannot hold it. */
export function PhoneFrame({ iframeRef, device, size }) {
  const mainRef = useRef(null)
  const availableSize = useElementSize(mainRef)
  const [orientation, setOrientation] = useState('portrait')
  useEffect(() => device?.screen.subscribeToOrientation(setOrientation), [device])

  const turnedSize = { width: size.height, height: size.width }
  const { width, height } = orientation === 'portrait' ? size : turnedSize
  const scale = Math.min(
    1,
    availableSize.width / (width + BEZEL_SIZE),
    availableSize.height / (height + BEZEL_SIZE)
  )

  return (
    <main ref={mainRef}>
      <iframe
        ref={iframeRef}
        title="Phone"
        src={`./phone.html${location.search}`}
        style={{ width, height, transform: `scale(${scale})` }}
      />
    </main>
  )
}
