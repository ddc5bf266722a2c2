const WIDTH = 1800;
const HEIGHT = 2400;

/** Returns the data URI of a drawn boiler. Its caption holds the current time, so no two photos are equal. */
export async function drawSamplePhoto(): Promise<string> {
  const now = new Date();
  const wallHue = now.getTime() % 360;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 300 400">
      <rect width="300" height="400" fill="hsl(${wallHue} 12% 58%)"/>
      <path d="M150 70V30H300" fill="none" stroke="#d5d8da" stroke-width="34" stroke-linejoin="round"/>
      <path d="M100 280V400M135 280V400M170 280V340H300M200 280V315H300" fill="none" stroke="#b4693a" stroke-width="9" stroke-linejoin="round"/>
      <rect x="88" y="308" width="24" height="9" rx="3" fill="#c62f26"/>
      <rect x="123" y="308" width="24" height="9" rx="3" fill="#2560b8"/>
      <rect x="76" y="76" width="160" height="215" rx="10" opacity="0.2"/>
      <rect x="70" y="68" width="160" height="215" rx="10" fill="#f3f3f0"/>
      <rect x="70" y="222" width="160" height="44" fill="#2e3338"/>
      <circle cx="97" cy="244" r="11" fill="#c9ccd0"/>
      <circle cx="203" cy="244" r="11" fill="#c9ccd0"/>
      <rect y="372" width="300" height="28" opacity="0.6"/>
      <g font-family="monospace" text-anchor="middle">
        <text x="150" y="250" font-size="17" fill="#8fe3ff">1.4 bar</text>
        <text x="150" y="390" font-size="11" fill="#fff">Sample photo ${now.toISOString()}</text>
      </g>
    </svg>`)}`;
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
