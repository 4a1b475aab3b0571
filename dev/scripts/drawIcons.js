// Draws the app icon and splash images into assets/. Run it after changing the mark.
import sharp from 'sharp'

const SIZE = 1024
const LEAF_PATH = 'M50 4C72 20 84 38 82 56C80 74 66 84 50 84C34 84 20 74 18 56C16 38 28 20 50 4Z'
// The veins branch like a family tree.
const VEIN_PATH = 'M50 76V30M50 70C50 62 58 60 66 52M50 70C50 62 42 60 34 52M50 54C50 48 55 46 61 39M50 54C50 48 45 46 39 39'

function drawMark ({ color, scale, background = '' }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 100 100">
    <linearGradient id="coral" x2="0.4" y2="1"><stop stop-color="#E2693F"/><stop offset="1" stop-color="#B53A22"/></linearGradient>
    <mask id="leaf" fill="none" stroke-linecap="round">
      <path d="${LEAF_PATH}" fill="#fff"/>
      <path d="${VEIN_PATH}" stroke="#000" stroke-width="3.6"/>
      <path d="M50 84V96" stroke="#fff" stroke-width="5"/>
    </mask>
    ${background}
    <g transform="translate(50 50) scale(${scale}) rotate(28) translate(-50 -50)">
      <rect width="100" height="100" fill="${color}" mask="url(#leaf)"/>
    </g>
  </svg>`
}

const renderMark = (options) => sharp(Buffer.from(drawMark(options)))

// The App Store refuses an icon with an alpha channel.
await renderMark({ color: '#FBF8F4', scale: 0.72, background: '<rect width="100" height="100" fill="url(#coral)"/>' }).removeAlpha().toFile('assets/icon.png')
await renderMark({ color: '#FBF8F4', scale: 0.5 }).toFile('assets/adaptive-icon.png')
await renderMark({ color: '#BF4226', scale: 0.95 }).toFile('assets/splash-icon.png')
await renderMark({ color: '#F58A66', scale: 0.95 }).toFile('assets/splash-icon-dark.png')
