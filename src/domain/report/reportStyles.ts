/** Android takes the page margins from `@page`. iOS ignores that rule and adds its own. */
export const REPORT_STYLES = `
@page { size: A4; margin: 36pt }
* { box-sizing: border-box }
body { margin: 0; color: #14191e; font: 10.5pt/1.4 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif }
@media screen { body { max-width: 640pt; margin: 0 auto; padding: 24pt } article { margin-bottom: 48pt } }
article + article { page-break-before: always }
header { border-bottom: 2pt solid #242d36; padding-bottom: 8pt; margin-bottom: 4pt }
header p, h2 { margin: 0; font-size: 9pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase }
header p { color: #48535e }
h1 { margin: 2pt 0 0; font-size: 20pt; line-height: 1.2; overflow-wrap: anywhere }
h2 { margin-top: 18pt; padding-bottom: 3pt; border-bottom: 1pt solid #242d36; page-break-after: avoid }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr, figure, .signature { page-break-inside: avoid }
th, td { padding: 4pt 0; border-bottom: 0.5pt solid #cbd2d8; text-align: left; vertical-align: top }
th, td, figcaption, .signature p { white-space: pre-wrap; overflow-wrap: anywhere }
th { width: 50%; padding-right: 12pt; color: #48535e; font-weight: 400 }
small { display: block; color: #48535e; font-size: 9pt }
.total th, .total td { color: #14191e; font-weight: 700 }
td img { display: block; max-width: 100%; max-height: 90pt }
figure { display: inline-block; width: 33.3%; margin: 8pt 0 0; padding-right: 8pt; vertical-align: top }
figure img { display: block; max-width: 100%; max-height: 170pt }
figcaption { margin-top: 3pt; font-size: 9pt }
.signature img { display: block; max-width: 240pt; max-height: 80pt; margin: 8pt 0 }
.signature p { margin: 6pt 0 0 }
`;
