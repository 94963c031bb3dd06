import { useEffect, useState } from 'react'

export const PHONE_SIZES = {
  '360 × 640': { width: 360, height: 640 },
  '412 × 915': { width: 412, height: 915 }
}

export function PhoneFrame({ iframeRef, device, size }) {
  const [orientation, setOrientation] = useState('portrait')

  useEffect(() => device?.screen.subscribeToOrientation(setOrientation), [device])

  const turnedSize = { width: size.height, height: size.width }
  return (
    <main>
      <iframe
        ref={iframeRef}
        title="Phone"
        src={`./phone.html${location.search}`}
        style={orientation === 'portrait' ? size : turnedSize}
      />
    </main>
  )
}
